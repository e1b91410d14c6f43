import { StyleSheet, View } from "react-native";
import { isUserSuspended } from "../../functions/domain/profile";
import { formatDisplayName } from "../../lib/chat/displayNames";
import { RADII, SPACING } from "../../lib/designTokens";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useIsOffline } from "../../lib/hooks/useIsOffline";
import { useModerationActions } from "../../lib/hooks/useModerationActions";
import { formatRecentTime } from "../../lib/timeLabels";
import PillButton from "../PillButton";
import StatusPill from "../StatusPill";
import SurfaceCard from "../SurfaceCard";
import TitleBlock from "../TitleBlock";
import UserAvatar from "../UserAvatar";

function getAuthorName(profile, { isOffline }) {
  if (profile === undefined) {
    return isOffline ? "Name not available offline" : "Loading…";
  }
  return formatDisplayName(profile?.displayName);
}

function SuspensionControl({ profile, onProfileChange }) {
  const nowMs = useCurrentTime();
  const { confirmAndSuspend, isPending } = useModerationActions();

  async function handlePress() {
    if (await confirmAndSuspend(profile)) {
      onProfileChange();
    }
  }

  if (profile.role === "editor") {
    return <StatusPill label="Staff" style={styles.statusPill} />;
  }
  if (isUserSuspended(profile, nowMs)) {
    return (
      <StatusPill
        label="Suspended"
        icon="ban"
        tone="error"
        style={styles.statusPill}
      />
    );
  }
  return (
    <PillButton
      label="Suspend"
      accessibilityLabel={`Suspend ${profile.displayName}`}
      variant="control"
      size="small"
      isBusy={isPending}
      onPress={handlePress}
    />
  );
}

/** A queue item: its author (a value of useUserProfiles), the content as `children`, and a row of `actions`. */
export default function ModerationCard({
  profile,
  createdAt,
  onProfileChange,
  actions,
  children,
}) {
  const nowMs = useCurrentTime();
  const isOffline = useIsOffline();

  return (
    <SurfaceCard testID="moderation-card" style={styles.card}>
      <View style={styles.row}>
        <UserAvatar
          displayName={profile?.displayName}
          avatarUrl={profile?.avatarUrl}
          size={38}
        />
        <TitleBlock
          title={getAuthorName(profile, { isOffline })}
          subtitle={formatRecentTime(createdAt, nowMs)}
        />
        {profile && (
          <SuspensionControl
            profile={profile}
            onProfileChange={onProfileChange}
          />
        )}
      </View>
      {children}
      <View style={styles.row}>{actions}</View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14, borderRadius: RADII.tile },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  statusPill: { alignSelf: "center" },
});
