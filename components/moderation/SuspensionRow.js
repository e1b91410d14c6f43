import { memo } from "react";
import { liftSuspension } from "../../lib/api/moderation";
import { formatDisplayName } from "../../lib/chat/displayNames";
import { useServices } from "../../lib/contexts/ServicesContext";
import { formatResortDateTime } from "../../lib/timeLabels";
import AppText from "../AppText";
import CompactRow from "../CompactRow";
import UserAvatar from "../UserAvatar";
import ServerActionButton from "./ServerActionButton";

function SuspensionRow({ suspension }) {
  const { firebase } = useServices();
  const name = formatDisplayName(suspension.displayName);

  return (
    <CompactRow
      leading={<UserAvatar displayName={suspension.displayName} />}
      title={name}
      subtitle={`Until ${formatResortDateTime(suspension.suspendedUntil)}`}
      trailing={
        <ServerActionButton
          label="Lift"
          accessibilityLabel={`Lift the suspension of ${name}`}
          variant="outline"
          size="small"
          confirmation={{
            title: "Lift this suspension?",
            message: `${name} will be able to post and add photos again.`,
            icon: "lock-open-outline",
            confirmLabel: "Lift",
          }}
          sendRequest={() => liftSuspension(firebase, suspension.id)}
          successTitle="Suspension lifted"
          failureTitle="Couldn't lift the suspension"
        />
      }
    >
      <AppText variant="caption" color="secondaryText">
        Since {formatResortDateTime(suspension.createdAt)}
      </AppText>
    </CompactRow>
  );
}

export default memo(SuspensionRow);
