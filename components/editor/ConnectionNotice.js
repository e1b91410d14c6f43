import { useIsOffline } from "../../lib/hooks/useIsOffline";
import NoticeBanner from "../NoticeBanner";

/** Renders nothing while the phone is online. Editor actions are not queued, so it warns before one fails. */
export default function ConnectionNotice() {
  const isOffline = useIsOffline();

  return (
    isOffline && (
      <NoticeBanner
        icon="cloud-offline"
        message="You're offline. Editing needs a connection."
      />
    )
  );
}
