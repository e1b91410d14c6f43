import { randomUUID } from "node:crypto";
import { extname } from "node:path";
import { getObjectStore } from "../clients/objectStore.js";
import { getSetting } from "../common/settings.js";
import { buildMediaUrl } from "../domain/mediaKeys.js";

const EXTENSIONS_BY_FORMAT = { jpeg: ".jpg", webp: ".webp" };
const CONTENT_TYPES_BY_EXTENSION = {
  ".jpg": "image/jpeg",
  ".webp": "image/webp",
};

// An object never changes, but a shared cache must stop serving a removed photo soon. Phones keep their own copy.
const CACHE_CONTROL = "public, max-age=3600";

function createRandomKey(prefix, extension) {
  return `${prefix}${randomUUID()}${extension}`;
}

function writeObject(key, bytes) {
  return getObjectStore().putObject(key, bytes, {
    "Content-Type": CONTENT_TYPES_BY_EXTENSION[extname(key)],
    "Cache-Control": CACHE_CONTROL,
  });
}

/** Stores an encoded image under a new random key below `prefix`, and returns the key. */
export async function putMediaObject(prefix, { bytes, format }) {
  const key = createRandomKey(prefix, EXTENSIONS_BY_FORMAT[format]);
  await writeObject(key, bytes);
  return key;
}

/** Copies the object at `sourceKey`, if it still exists, to a new random key below `prefix`, and returns that key. */
export async function copyMediaObject(sourceKey, prefix) {
  const key = createRandomKey(prefix, extname(sourceKey));
  const bytes = await getObjectStore().getObject(sourceKey);
  if (bytes) await writeObject(key, bytes);
  return key;
}

export function getMediaUrl(key) {
  return buildMediaUrl(getSetting("MEDIA_BASE_URL"), key);
}
