import { router } from "expo-router";
import PillButton from "../PillButton";

export default function ShowOnMapButton({ venueId, ...buttonProps }) {
  return (
    <PillButton
      label="Show on map"
      icon="map-outline"
      onPress={() => router.navigate({ pathname: "/map", params: { venueId } })}
      {...buttonProps}
    />
  );
}
