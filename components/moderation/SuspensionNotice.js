import { getAppSetting } from "../../lib/appSettings";
import { useSession } from "../../lib/contexts/SessionContext";
import { formatResortDateTime } from "../../lib/timeLabels";
import NoticeBanner from "../NoticeBanner";

/** Renders nothing unless the signed-in user is suspended. */
export default function SuspensionNotice({ style }) {
  const { isSuspended, profile } = useSession();

  if (!isSuspended) {
    return null;
  }
  return (
    <NoticeBanner
      tone="error"
      icon="ban"
      title={`Your account is suspended until ${formatResortDateTime(profile.suspendedUntil)}`}
      message={`You can use the guide, but you can't post, add photos or appear in attendee lists. Think it's a mistake? Email ${getAppSetting("supportEmail")}.`}
      style={style}
    />
  );
}
