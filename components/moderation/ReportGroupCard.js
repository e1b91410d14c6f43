import { StyleSheet, View } from "react-native";
import { resolveReports } from "../../lib/api/moderation";
import { useServices } from "../../lib/contexts/ServicesContext";
import {
  REMOVAL_TEXTS,
  REPORT_REASON_OPTIONS,
} from "../../lib/moderation/reportLabels";
import StatusPill from "../StatusPill";
import ModerationCard from "./ModerationCard";
import ReportedMessage from "./ReportedMessage";
import ReportedPhoto from "./ReportedPhoto";
import ReportedProfile from "./ReportedProfile";
import ServerActionButton from "./ServerActionButton";

const ACTION_BUTTONS_BY_TARGET_TYPE = {
  message: {
    ...REMOVAL_TEXTS.message,
    label: "Remove",
    icon: "trash",
    variant: "danger",
  },
  photo: {
    ...REMOVAL_TEXTS.photo,
    label: "Take down",
    icon: "eye-off",
    variant: "danger",
  },
  user: {
    label: "Dealt with",
    icon: "checkmark-circle",
    variant: "success",
    successTitle: "Report closed",
    failureTitle: "Couldn't close the report",
  },
};

function formatReasonCount({ reason, reportCount }) {
  // A newer version of the app can report a reason that this one does not know.
  const { label } =
    REPORT_REASON_OPTIONS[reason] ?? REPORT_REASON_OPTIONS.other;
  return reportCount > 1 ? `${label} × ${reportCount}` : label;
}

export default function ReportGroupCard({ group, profile, onProfileChange }) {
  const { firebase } = useServices();
  const { targetType, targetKey } = group;

  const actions = (
    <>
      <ServerActionButton
        label={group.hasHiddenMessage ? "Restore" : "Dismiss"}
        variant="outline"
        sendRequest={() =>
          resolveReports(firebase, { targetKey, status: "dismissed" })
        }
        successTitle={
          group.hasHiddenMessage ? "Message restored" : "Report dismissed"
        }
        failureTitle="Couldn't dismiss the report"
        style={styles.dismissButton}
      />
      <ServerActionButton
        {...ACTION_BUTTONS_BY_TARGET_TYPE[targetType]}
        sendRequest={() =>
          resolveReports(firebase, { targetKey, status: "actioned" })
        }
        style={styles.actionButton}
      />
    </>
  );

  return (
    <ModerationCard
      profile={profile}
      createdAt={group.createdAt}
      onProfileChange={onProfileChange}
      actions={actions}
    >
      <View style={styles.reasons}>
        {targetType === "user" && (
          <StatusPill icon="person" tone="neutral" label="Person reported" />
        )}
        {group.reasonCounts.map((reasonCount) => (
          <StatusPill
            key={reasonCount.reason}
            icon="flag"
            tone="error"
            label={formatReasonCount(reasonCount)}
          />
        ))}
      </View>
      {targetType === "message" && <ReportedMessage group={group} />}
      {targetType === "photo" && <ReportedPhoto photoId={group.photoId} />}
      {targetType === "user" && profile && (
        <ReportedProfile profile={profile} onProfileChange={onProfileChange} />
      )}
    </ModerationCard>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  dismissButton: { flex: 1 },
  actionButton: { flex: 1.4 },
});
