import {
  getDistanceMeters,
  isFarFromResort,
} from "../../functions/domain/geography";
import { RESORT } from "../../functions/domain/resort";
import { formatDistance } from "../../lib/locationLabels";
import NoticeBanner from "../NoticeBanner";

/** Renders nothing for a point near the resort. It offers `onSwap` if swapping would bring the point near. */
export default function DistantPointNotice({ coordinates, onSwap }) {
  if (!isFarFromResort(coordinates)) {
    return null;
  }
  const title = `This point is far from ${RESORT.name}`;
  const distanceText = formatDistance(
    getDistanceMeters(RESORT.center, coordinates),
  );
  const swappedCoordinates = { lat: coordinates.lon, lon: coordinates.lat };

  if (isFarFromResort(swappedCoordinates)) {
    return (
      <NoticeBanner
        icon="warning"
        title={title}
        message={`It's ${distanceText} away. Check the numbers.`}
      />
    );
  }
  return (
    <NoticeBanner
      icon="warning"
      title={title}
      message={`It's ${distanceText} away. Latitude and longitude look swapped.`}
      actionLabel="Swap them"
      onActionPress={() => onSwap(swappedCoordinates)}
    />
  );
}
