import { StyleSheet, View } from "react-native";
import { getCallServices } from "../../lib/callServices";
import { RADII, SPACING } from "../../lib/designTokens";
import { useOptionSheet } from "../../lib/contexts/OverlayContext";
import { useDialConfirmation } from "../../lib/hooks/useDialConfirmation";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import AppText from "../AppText";
import IconTile from "../IconTile";
import SurfaceCard from "../SurfaceCard";

export default function ServiceCallTiles() {
  const { documents } = useGuideCollection("usefulNumbers");
  const selectOption = useOptionSheet();
  const confirmAndDial = useDialConfirmation();

  async function selectEntry({ icon, entries }) {
    const options = entries.map((entry) => ({
      value: entry.id,
      label: entry.label,
      detail: entry.note ?? entry.phone,
      icon,
    }));
    const id = await selectOption({
      title: "Who do you want to call?",
      options,
    });
    return entries.find((entry) => entry.id === id);
  }

  async function callService(service) {
    const entry =
      service.entries.length === 1
        ? service.entries[0]
        : await selectEntry(service);
    if (entry) {
      await confirmAndDial(entry);
    }
  }

  return (
    <View style={styles.row}>
      {getCallServices(documents).map((service) => (
        <SurfaceCard
          key={service.label}
          label={`Call ${service.label}`}
          onPress={() => callService(service)}
          style={styles.tile}
        >
          <IconTile icon={service.icon} size={48} />
          <AppText variant="detailBold" align="center">
            {service.label}
          </AppText>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
  },
});
