import { Directory, File, Paths } from "expo-file-system";

const DIRECTORY_NAME = "queued-uploads";
// expo-image-picker and expo-image-manipulator write to these cache directories, and never delete from them.
const PICKED_IMAGE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

// iOS moves the documents directory when the app is updated, so callers keep a file name and never a URI.
function getStoredFile(fileName) {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** The `fileStore` service. It keeps files in the documents directory, which the system never clears. */
export function createDocumentFileStore() {
  return {
    async saveFile(sourceUri, fileName) {
      new Directory(Paths.document, DIRECTORY_NAME).create({
        idempotent: true,
      });
      await new File(sourceUri).copy(getStoredFile(fileName), {
        overwrite: true,
      });
    },

    getFileUri(fileName) {
      return getStoredFile(fileName).uri;
    },

    hasFile(fileName) {
      return getStoredFile(fileName).exists;
    },

    deleteFile(fileName) {
      const file = getStoredFile(fileName);
      if (file.exists) file.delete();
    },

    /** Deletes the app's cached copy of every image that was picked or photographed. */
    deletePickedImages() {
      for (const directoryName of PICKED_IMAGE_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },

    async getByteCount(uri) {
      return new File(uri).size;
    },

    readBytes(uri) {
      return new File(uri).bytes();
    },

    /** Sends the file as the body of a PUT. Resolves with the HTTP status, including 4xx and 5xx. */
    async uploadFile(uri, url, { headers, signal, onProgress }) {
      const { status } = await new File(uri).upload(url, {
        httpMethod: "PUT",
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return status;
    },
  };
}
