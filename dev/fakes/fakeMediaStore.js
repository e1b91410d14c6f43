import { File, Paths } from "expo-file-system";
import { assertByteCount } from "../../lib/photos/uploadSize";

function getObjectFile(key) {
  return new File(Paths.document, "fake-media-store", key);
}

/** A `mediaStore` that keeps its objects in the app's documents directory. */
export function createFakeMediaStore() {
  return {
    async upload(localUri, key, { onProgress } = {}) {
      const sourceFile = new File(localUri);
      assertByteCount(sourceFile.size);
      const objectFile = getObjectFile(key);
      objectFile.parentDirectory.create({
        intermediates: true,
        idempotent: true,
      });
      await sourceFile.copy(objectFile, { overwrite: true });
      onProgress?.(1);
    },

    urlFor(key) {
      return getObjectFile(key).uri;
    },

    async remove(key) {
      const objectFile = getObjectFile(key);
      if (objectFile.exists) objectFile.delete();
    },
  };
}
