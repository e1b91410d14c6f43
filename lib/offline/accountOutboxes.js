import { assertAuthUser } from "../api/auth";
import { createBlock, deleteBlock } from "../api/blocks";
import { callFunction } from "../api/callFunction";
import { updateProfile } from "../api/profile";
import { createOutbox } from "./outbox";
import { releaseQueuedUpload, sendQueuedUpload } from "./queuedUploads";
import { buildOutboxKey } from "./storageKeys";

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

  function createAccountOutbox(outboxName, { sendItem, releaseItem }) {
    return createOutbox({
      storage,
      storageKey: buildOutboxKey(userId, outboxName),
      createId,
      isConnected,
      releaseItem,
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
    }),
    mutations: createAccountOutbox("mutations", {
      sendItem: (item) => sendMutation(firebase, userId, item),
    }),
  };
}
