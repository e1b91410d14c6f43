import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { copyProfileChange } from "../../functions/chat/copyProfileChange";
import { resetUserProfile } from "../../functions/moderation/resetUserProfile";
import { callHandler } from "../support/callHandler";
import {
  createTestAttendance,
  createTestUserPair,
  sendDirectMessage,
} from "../support/chatData";
import {
  readCollection,
  readDocument,
  updateDocument,
  waitForDocument,
} from "../support/database";
import { createTestEvent, createTestUser } from "../support/testData";
import { captureTriggerEvent } from "../support/triggerEvents";
import { waitUntil } from "../support/waitUntil";

let ana;
let conversationPath;

beforeEach(async () => {
  const pair = await createTestUserPair();
  ana = pair.ana;
  conversationPath = `conversations/${pair.conversationId}`;
  await sendDirectMessage(ana, pair.ben);
});

/** Updates Ana's profile and returns the trigger's event, so that a test can deliver it again. */
function updateProfile(fields) {
  const path = `users/${ana.id}`;
  return captureTriggerEvent(path, () => updateDocument(path, fields));
}

async function readMemberProfile() {
  const conversation = await readDocument(conversationPath);
  return conversation.memberProfiles[ana.id];
}

function waitForMemberProfile(expectedFields) {
  return waitUntil(async () =>
    expect(await readMemberProfile()).toMatchObject(expectedFields),
  );
}

test.each([
  { displayName: "Anastasia" },
  { avatarUrl: "https://media.example.com/ana.jpg" },
  { role: "editor" },
])("copies %j to the user's conversations", async (fields) => {
  await updateProfile(fields);

  await waitForMemberProfile(fields);
});

test("leaves no copy of a name that an editor resets in a direct conversation", async () => {
  const editor = await createTestUser({ role: "editor" });

  await callHandler(resetUserProfile, editor, {
    userId: ana.id,
    fieldName: "displayName",
  });

  expect(await readCollection(`${conversationPath}/messages`)).toMatchObject([
    { senderDisplayName: "Holidaymaker" },
  ]);
  await waitForMemberProfile({ displayName: "Holidaymaker" });
});

test("copies allowContact to the user's attendance", async () => {
  const event = await createTestEvent();
  await createTestAttendance(ana, event);

  await updateProfile({ allowContact: false });

  await waitForDocument(`attendance/${event.id}_${ana.id}`, {
    allowContact: false,
  });
});

test("keeps the current name when an older event is delivered late", async () => {
  const olderEvent = await updateProfile({ displayName: "Older name" });
  await updateProfile({ displayName: "Current name" });
  await waitForMemberProfile({ displayName: "Current name" });

  await copyProfileChange.run(olderEvent);

  expect(await readMemberProfile()).toMatchObject({
    displayName: "Current name",
  });
});

test("does not write a deleted user's name back", async () => {
  const renameEvent = await updateProfile({ displayName: "Anastasia" });
  await getFirestore().doc(`users/${ana.id}`).delete();
  await updateDocument(conversationPath, {
    [`memberProfiles.${ana.id}`]: FieldValue.delete(),
  });

  await copyProfileChange.run(renameEvent);

  expect(await readMemberProfile()).toBeUndefined();
});
