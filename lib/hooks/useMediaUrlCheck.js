import { useIsOffline } from "./useIsOffline";

const MESSAGES_BY_OUTCOME = {
  offline: "Checking this address needs a connection.",
  timeout:
    "This address took too long to load. Check it and your signal, then save again.",
  unplayable:
    "This address doesn't play. Link to the file itself, not to a web page.",
};

/**
 * Returns `checkMediaUrl(url)`, which resolves with the result of `loadUrl` (see lib/editor/mediaLoading.js).
 * If the address does not load, it shows why at the form's `fieldName` and resolves with null.
 */
export function useMediaUrlCheck({ setError }, fieldName, loadUrl) {
  const isOffline = useIsOffline();

  return async function checkMediaUrl(url) {
    // A player reports a missing connection as it reports an unplayable file.
    const result = isOffline ? { outcome: "offline" } : await loadUrl(url);
    if (result.outcome === "loaded") {
      return result;
    }
    setError(
      fieldName,
      { message: MESSAGES_BY_OUTCOME[result.outcome] },
      { shouldFocus: true },
    );
    return null;
  };
}
