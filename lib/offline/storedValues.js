import { reportError } from "../reportError";
import { buildPublicCacheKey, CACHE_KEY_PREFIX } from "./storageKeys";

/** Raising it needs a migration for the settings, the session and the outboxes: see docs/architecture.md. */
const FORMAT_VERSION = 1;

export function serializeValue(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns the value in `text`, or undefined if `text` is absent, truncated or of an unknown version. */
function deserializeValue(key, text) {
  if (text === null) {
    return undefined;
  }
  try {
    const { version, value } = JSON.parse(text);
    return version === FORMAT_VERSION ? value : undefined;
  } catch (error) {
    // The parser's own message can quote stored message text, so it is not passed on.
    reportError(
      new Error(`The value stored at ${key} is unreadable (${error.name})`),
    );
    return undefined;
  }
}

/** Returns the values of `keys` in order, with undefined for each one that is absent or unreadable. */
export async function readStoredValues(storage, keys) {
  const textsByKey = new Map(await storage.multiGet(keys));
  return keys.map((key) => deserializeValue(key, textsByKey.get(key) ?? null));
}

export async function readStoredValue(storage, key) {
  return deserializeValue(key, await storage.getItem(key));
}

export async function removeStoredValues(storage, shouldRemoveKey) {
  const keys = (await storage.getAllKeys()).filter(shouldRemoveKey);
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}

/** A failed write only costs a later read from the server, so it is reported and does not reject. */
export function writeCachedValue(storage, key, value) {
  return storage.setItem(key, serializeValue(value)).catch(reportError);
}

function isEvictableKey(key) {
  return (
    key.startsWith(CACHE_KEY_PREFIX) &&
    !key.startsWith(buildPublicCacheKey("usefulNumbers"))
  );
}

/** Writes a value that exists only on this phone. If the storage is full, the cache is evicted for it. */
export async function writeDurableValue(storage, key, value) {
  const text = serializeValue(value);
  try {
    await storage.setItem(key, text);
  } catch (error) {
    reportError(error);
    await removeStoredValues(storage, isEvictableKey);
    await storage.setItem(key, text);
  }
}
