import { setAttendance } from "../../functions/events/setAttendance";
import { reportMessage } from "../../functions/moderation/reportMessage";
import { reportPhoto } from "../../functions/moderation/reportPhoto";
import { reportUser } from "../../functions/moderation/reportUser";
import { suspendUser } from "../../functions/moderation/suspendUser";
import { savePushToken } from "../../functions/notifications/savePushToken";
import { callHandler } from "./callHandler";
import {
  createTestBlock,
  sendDirectMessage,
  sendRoomMessage,
} from "./chatData";
import { createTestEvent, createTestUser } from "./testData";
import { putTestUpload, saveTestAvatar, submitTestPhoto } from "./testPhotos";

async function addChatActivity(user, otherUser) {
  const roomMessage = await sendRoomMessage(user, { body: "Own room message" });
  await sendDirectMessage(otherUser, user, { body: "Received message" });
  await sendDirectMessage(user, otherUser, { body: "Own direct message" });
  await callHandler(reportMessage, otherUser, {
    conversationId: "resort",
    messageId: roomMessage.id,
    reason: "spam",
  });
}

async function addPhotoActivity(user, otherUser) {
  const photo = await submitTestPhoto(user, {
    caption: "Own caption",
    status: "approved",
  });
  await submitTestPhoto(user, { status: "pending" });
  await submitTestPhoto(user, { status: "rejected" });
  await putTestUpload(user);
  await callHandler(reportPhoto, otherUser, {
    photoId: photo.id,
    reason: "shows-me",
  });
}

async function addModerationActivity(user, otherUser) {
  await callHandler(reportUser, otherUser, { userId: user.id, reason: "spam" });
  await callHandler(reportUser, user, { userId: otherUser.id, reason: "spam" });
  await createTestBlock(user, otherUser);
  await createTestBlock(otherUser, user);
  await callHandler(suspendUser, await createTestUser({ role: "editor" }), {
    userId: user.id,
    duration: "week",
  });
}

/** Creates `user`, named Zenobia, who has used every feature together with `otherUser`. */
export async function createActiveAccount() {
  const user = await createTestUser({
    displayName: "Zenobia",
    allowContact: true,
    stayStart: "2099-07-09",
    stayEnd: "2099-07-16",
  });
  const otherUser = await createTestUser({
    displayName: "Ben",
    allowContact: true,
  });
  const event = await createTestEvent();
  const { avatarUrl } = await saveTestAvatar(user);
  await callHandler(savePushToken, user, {
    pushToken: "own-push-token",
    pushPlatform: "ios",
  });
  await callHandler(setAttendance, user, {
    eventId: event.id,
    isAttending: true,
  });
  await callHandler(setAttendance, otherUser, {
    eventId: event.id,
    isAttending: true,
  });
  await addChatActivity(user, otherUser);
  await addPhotoActivity(user, otherUser);
  await addModerationActivity(user, otherUser);
  return { user: { ...user, avatarUrl }, otherUser };
}
