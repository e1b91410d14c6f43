import { StyleSheet } from "react-native";
import { RESORT } from "../../functions/domain/resort";
import { countStayDays } from "../../functions/domain/stay";
import { formatCount } from "../../lib/countLabels";
import { SPACING } from "../../lib/designTokens";
import { selectStayEvents } from "../../lib/guide/eventSelection";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import IconTile from "../IconTile";
import SurfaceCard from "../SurfaceCard";
import TitleBlock from "../TitleBlock";

export default function StaySummary({ stay }) {
  const { documents: events } = useGuideCollection("events");
  const eventCount = selectStayEvents(events, stay).filter(
    (event) => event.status === "scheduled",
  ).length;

  return (
    <SurfaceCard aria-live="polite" style={styles.card}>
      <IconTile icon="sunny" size={46} />
      <TitleBlock
        title={`${formatCount(countStayDays(stay), "day")} in ${RESORT.name}`}
        subtitle={
          eventCount > 0
            ? `${formatCount(eventCount, "event")} while you're here`
            : "No events listed for these dates yet"
        }
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
});
