import { callFunction } from "./callFunction";

// A cold start that loads the image library takes several seconds.
const IMAGE_CALL_OPTIONS = { timeoutMs: 60_000 };

export async function createUploadUrl(firebase, { key, byteCount }) {
  const { uploadUrl } = await callFunction(firebase, "createUploadUrl", {
    key,
    byteCount,
  });
  return uploadUrl;
}

export function deleteUpload(firebase, { key }) {
  return callFunction(firebase, "deleteUpload", { key });
}

export function submitPhoto(firebase, { clientId, caption }) {
  return callFunction(
    firebase,
    "submitPhoto",
    { clientId, caption },
    IMAGE_CALL_OPTIONS,
  );
}

export function saveAvatar(firebase, { clientId }) {
  return callFunction(firebase, "saveAvatar", { clientId }, IMAGE_CALL_OPTIONS);
}

export function deleteAvatar(firebase) {
  return callFunction(firebase, "deleteAvatar", {});
}

export async function saveContentImage(firebase, { clientId }) {
  const { imageUrl } = await callFunction(
    firebase,
    "saveContentImage",
    { clientId },
    IMAGE_CALL_OPTIONS,
  );
  return imageUrl;
}
