import { router } from "expo-router";
import { formatRelativePosition } from "../../lib/locationLabels";
import CompactRow from "../CompactRow";
import IconTile from "../IconTile";
import PillButton from "../PillButton";

/** `coordinates` is the user's position, or null. */
export default function AccommodationPinCard({
  accommodationLocation,
  coordinates,
}) {
  return (
    <CompactRow
      leading={<IconTile icon="bed" size={48} />}
      title={accommodationLocation.name}
      subtitle={
        coordinates
          ? `${formatRelativePosition(coordinates, accommodationLocation)} of you`
          : "Where you're staying"
      }
      trailing={
        <PillButton
          size="small"
          variant="tinted"
          label="Change"
          accessibilityLabel="Change where I'm staying"
          onPress={() => router.push("/accommodation")}
        />
      }
    />
  );
}
