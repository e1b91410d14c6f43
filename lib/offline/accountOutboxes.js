import { assertAuthUser } from "../api/auth";
import { createBlock, deleteBlock } from "../api/blocks";
import { callFunction } from "../api/callFunction";
import { updateProfile } from "../api/profile";
import { createOutbox } from "./outbox";
import { releaseQueuedUpload, sendQueuedUpload } from "./queuedUploads";
import { buildOutboxKey } from "./storageKeys";

/** Shorter than the default, because a sent upload holds a file until it is removed. */
const SENT_UPLOAD_RETENTION_MS = 5000;

/** Three mutation types write Firestore directly. Every other type is the name of a callable. */
function sendMutation(firebase, userId, { type, payload }) {
  switch (type) {
    case "updateProfile":
      return updateProfile(firebase, userId, payload);
    case "createBlock":
      return createBlock(firebase, { ...payload, blockerId: userId });
    case "deleteBlock":
      return deleteBlock(firebase, { ...payload, blockerId: userId });
    default:
      return callFunction(firebase, type, payload);
  }
}

/** Returns the three outboxes of `userId`. They are separate so that a slow upload never delays a message. */
export function createAccountOutboxes({
  services,
  storage,
  userId,
  createId,
  isConnected,
}) {
  const { firebase } = services;

  function createAccountOutbox(outboxName, { sendItem, ...outboxOptions }) {
    return createOutbox({
      storage,
      storageKey: buildOutboxKey(userId, outboxName),
      createId,
      isConnected,
      ...outboxOptions,
      async sendItem(item, options) {
        await assertAuthUser(firebase, userId);
        await sendItem(item, options);
      },
    });
  }

  return {
    messages: createAccountOutbox("messages", {
      sendItem: (item) =>
        callFunction(firebase, "createChatMessage", item.payload),
    }),
    uploads: createAccountOutbox("uploads", {
      sendItem: (item, options) =>
        sendQueuedUpload(services, item, { ...options, userId }),
      releaseItem: (item) => releaseQueuedUpload(services, item),
      sentRetentionMs: SENT_UPLOAD_RETENTION_MS,
    }),
    mutations: createAccountOutbox("mutations", {
      sendItem: (item) => sendMutation(firebase, userId, item),
    }),
  };
}
