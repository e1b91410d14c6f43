import { buildMediaUrl } from "../../functions/domain/mediaKeys";
import { UPLOAD_CONTENT_TYPE } from "../../functions/domain/photoLimits";
import { createUploadUrl, deleteUpload } from "../api/uploads";
import { createConnectionError } from "../api/errors";
import { assertByteCount } from "../photos/uploadSize";

// iOS uploads in a background session, which waits for a lost connection instead of failing. This timeout restarts on
// every progress event, so a slow link still finishes.
const DEFAULT_IDLE_TIMEOUT_MS = 60_000;

/** The `mediaStore` service for an S3-compatible store. The server signs a URL for each upload. */
export function createObjectMediaStore({
  firebase,
  fileStore,
  mediaBaseUrl,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
}) {
  async function transferFile(localUri, uploadUrl, { signal, onBytesSent }) {
    const abortController = new AbortController();
    let idleTimer;

    function abortTransfer() {
      abortController.abort();
    }

    function restartIdleTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortTransfer, idleTimeoutMs);
    }

    restartIdleTimer();
    signal?.addEventListener("abort", abortTransfer);
    try {
      return await fileStore.uploadFile(localUri, uploadUrl, {
        headers: { "Content-Type": UPLOAD_CONTENT_TYPE },
        signal: abortController.signal,
        onProgress(sentByteCount) {
          restartIdleTimer();
          onBytesSent(sentByteCount);
        },
      });
    } catch (error) {
      throw createConnectionError(
        "The transfer to the object store failed",
        error,
      );
    } finally {
      clearTimeout(idleTimer);
    }
  }

  return {
    /** `onProgress` receives the fraction sent, from 0 to 1. Aborting `signal` stops a transfer in progress. */
    async upload(localUri, key, { onProgress, signal } = {}) {
      const byteCount = await fileStore.getByteCount(localUri);
      assertByteCount(byteCount);
      const uploadUrl = await createUploadUrl(firebase, { key, byteCount });
      const status = await transferFile(localUri, uploadUrl, {
        signal,
        onBytesSent: (sentByteCount) => onProgress?.(sentByteCount / byteCount),
      });
      // A 403 is retried too: the URL can expire while the app is suspended, and the retry gets a new one.
      if (status < 200 || status >= 300) {
        throw createConnectionError(
          `The object store answered the upload with HTTP status ${status}`,
        );
      }
    },

    urlFor(key) {
      return buildMediaUrl(mediaBaseUrl, key);
    },

    async remove(key) {
      await deleteUpload(firebase, { key });
    },
  };
}
