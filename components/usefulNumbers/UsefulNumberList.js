import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { groupUsefulNumbers } from "../../lib/usefulNumbers";
import MenuGroup from "../MenuGroup";
import OfflineNotice from "../OfflineNotice";
import PhoneNumberRow from "./PhoneNumberRow";

/** It does not use the router, so that the error screen can show it too. */
export default function UsefulNumberList() {
  const { documents, isOffline, syncedAt } =
    useGuideCollection("usefulNumbers");

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <OfflineNotice
        isOffline={isOffline}
        syncedAt={syncedAt}
        style={styles.notice}
      />
      {groupUsefulNumbers(documents).map((group) => (
        <MenuGroup key={group.value} title={group.label}>
          {group.entries.map((entry) => (
            <PhoneNumberRow
              key={entry.id}
              entry={entry}
              icon={entry.icon ?? group.icon}
              iconColor={group.value === "emergency" ? "error" : "accent"}
            />
          ))}
        </MenuGroup>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  notice: { margin: SPACING.lg, marginBottom: 0 },
});
