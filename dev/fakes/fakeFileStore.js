async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

/** A `fileStore` for a browser or Node. It reads `blob:` and `data:` URIs, and keeps files in memory until a reload. */
export function createFakeFileStore() {
  const urisByFileName = new Map();

  return {
    async saveFile(sourceUri, fileName) {
      urisByFileName.set(fileName, sourceUri);
    },

    getFileUri(fileName) {
      return urisByFileName.get(fileName);
    },

    hasFile(fileName) {
      return urisByFileName.has(fileName);
    },

    deleteFile(fileName) {
      urisByFileName.delete(fileName);
    },

    // A browser's picker writes no copy.
    deletePickedImages() {},

    async getByteCount(uri) {
      const blob = await readBlob(uri);
      return blob.size;
    },

    async readBytes(uri) {
      const blob = await readBlob(uri);
      return new Uint8Array(await blob.arrayBuffer());
    },

    async uploadFile(uri, url, { headers, signal, onProgress }) {
      const body = await readBlob(uri);
      const response = await fetch(url, {
        method: "PUT",
        headers,
        body,
        signal,
      });
      onProgress(body.size);
      return response.status;
    },
  };
}
