import { loadMediaUrl } from "../playback/mediaLoading";
import { useIsOffline } from "./useIsOffline";

const MESSAGES_BY_OUTCOME = {
  offline: "Checking this address needs a connection.",
  timeout:
    "This address took too long to load. Check it and your signal, then save again.",
  unplayable:
    "This address doesn't play. Link to the file itself, not to a web page.",
  liveStream: "This is a live stream, which never ends. Link to a recording.",
};

/**
 * Returns `checkMediaUrl(url)`, which resolves with `{ durationSec }`. If the address does not load,
 * it shows why at the form's `fieldName` and resolves with null.
 */
export function useMediaUrlCheck({ setError }, fieldName) {
  const isOffline = useIsOffline();

  return async function checkMediaUrl(url) {
    // A player reports a missing connection as it reports an unplayable file.
    const { outcome, durationSec } = isOffline
      ? { outcome: "offline" }
      : await loadMediaUrl(url);
    if (outcome === "loaded") {
      return { durationSec };
    }
    setError(
      fieldName,
      { message: MESSAGES_BY_OUTCOME[outcome] },
      { shouldFocus: true },
    );
    return null;
  };
}
