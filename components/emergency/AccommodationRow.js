import { router } from "expo-router";
import { useLocalSetting } from "../../lib/contexts/LocalSettingsContext";
import { formatRelativePosition } from "../../lib/locationLabels";
import AppText from "../AppText";
import CompactRow from "../CompactRow";
import IconTile from "../IconTile";

/** Shows the direction of the saved accommodation from `coordinates`, which can be null, or offers to save one. */
export default function AccommodationRow({ coordinates }) {
  const [accommodationLocation] = useLocalSetting("accommodationLocation");
  const icon = <IconTile icon="bed" size={48} />;

  if (!accommodationLocation) {
    return (
      <CompactRow
        leading={icon}
        title="Save where you're staying"
        subtitle="Find your way back, even with no signal."
        onPress={() => router.navigate("/accommodation")}
      />
    );
  }
  const directionText = coordinates
    ? formatRelativePosition(coordinates, accommodationLocation)
    : "Show on map";

  return (
    <CompactRow
      leading={icon}
      title={accommodationLocation.name}
      accessibilityLabel={`${accommodationLocation.name}, ${directionText}`}
      onPress={() =>
        router.navigate({
          pathname: "/map",
          params: { showsAccommodation: "true" },
        })
      }
    >
      <AppText variant={coordinates ? "figure" : "detailBold"} color="accent">
        {directionText}
      </AppText>
      {coordinates && (
        <AppText variant="caption" color="secondaryText">
          From you, in a straight line
        </AppText>
      )}
    </CompactRow>
  );
}
