import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { useOptionSheet } from "../../lib/contexts/OverlayContext";
import { useDialConfirmation } from "../../lib/hooks/useDialConfirmation";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { getLocalNumbers, NATIONAL_NUMBERS } from "../../lib/usefulNumbers";
import AppText from "../AppText";
import IconTile from "../IconTile";
import SurfaceCard from "../SurfaceCard";

/** Before the first sync there are no local numbers: the ambulance replaces the medical centre, and there is no taxi. */
function getCallServices(usefulNumbers) {
  const medicalNumbers = getLocalNumbers(usefulNumbers, "medical");
  return [
    { label: "Police", icon: "shield", entries: [NATIONAL_NUMBERS.police] },
    medicalNumbers.length > 0
      ? { label: "Medical centre", icon: "medkit", entries: medicalNumbers }
      : {
          label: "Ambulance",
          icon: "medkit",
          entries: [NATIONAL_NUMBERS.ambulance],
        },
    {
      label: "Taxi",
      icon: "car",
      entries: getLocalNumbers(usefulNumbers, "transport"),
    },
  ].filter((service) => service.entries.length > 0);
}

export default function ServiceCallTiles() {
  const { documents } = useGuideCollection("usefulNumbers");
  const selectOption = useOptionSheet();
  const confirmAndDial = useDialConfirmation();

  function selectEntry({ icon, entries }) {
    const options = entries.map((entry) => ({
      value: entry.id,
      label: entry.label,
      detail: entry.note ?? entry.phone,
      icon,
    }));
    return selectOption({ title: "Who do you want to call?", options }).then(
      (id) => entries.find((entry) => entry.id === id),
    );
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
