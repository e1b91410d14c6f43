import { RADII } from "../../lib/designTokens";
import RemoteImage from "../RemoteImage";

export default function TrackArtwork({ track, size }) {
  return (
    <RemoteImage
      uri={track.artworkUrl}
      fallbackIcon="musical-notes"
      style={{ width: size, height: size, borderRadius: RADII.small }}
    />
  );
}
