import { router } from "expo-router";
import { formatRelativePosition } from "../../lib/locationLabels";
import CompactRow from "../CompactRow";
import IconTile from "../IconTile";
import RoundIconButton from "../RoundIconButton";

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
        <RoundIconButton
          icon="pencil"
          label="Change where I'm staying"
          onPress={() => router.navigate("/accommodation")}
        />
      }
    />
  );
}
