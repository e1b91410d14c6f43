import { getFirestore } from "firebase-admin/firestore";
import { runWithoutTriggers } from "../../dev/backend/emulatorHub";
import { findAuthUser } from "../../functions/auth/authUsers";
import { getObjectStore } from "../../functions/clients/objectStore";
import { HOUR_MS } from "../../functions/domain/durations";
import { deleteUserAccount } from "../../functions/users/deleteUserAccount";
import { deleteUserData } from "../../functions/users/deleteUserData";
import { purgeUserDataHourly } from "../../functions/users/purgeUserDataHourly";
import { createActiveAccount } from "../support/activeAccount";
import { BACKEND_PORTS } from "../support/backendPorts";
import { callHandler } from "../support/callHandler";
import { createTestAttendance, createTestMessages } from "../support/chatData";
import {
  readCollection,
  readDocument,
  updateDocument,
} from "../support/database";
import { createTestEvent, createTestUser } from "../support/testData";
import {
  failObjectStoreRequests,
  listUserKeys,
  submitTestPhoto,
} from "../support/testPhotos";
import { waitUntil } from "../support/waitUntil";

const KEEP_MESSAGES = { shouldDeleteMessages: false };
// Other users still need the first three. The documents of the rest are temporary.
const COLLECTIONS_THAT_KEEP_IDS = [
  "conversations",
  "messages",
  "reports",
  "accountDeletions",
  "pushDeliveries",
  "rateLimits",
];

/** Returns the snapshot of every document under `parent`, at any depth. */
async function listAllDocuments(parent = getFirestore()) {
  const snapshots = [];
  for (const collection of await parent.listCollections()) {
    const descendants = await Promise.all(
      (await collection.listDocuments()).map((reference) =>
        listAllDocuments(reference),
      ),
    );
    snapshots.push(...(await collection.get()).docs, ...descendants.flat());
  }
  return snapshots;
}

/** Returns the names of the collections in which a document's id or data holds any of `texts`. */
async function searchDatabase(...texts) {
  const matches = (await listAllDocuments()).filter((snapshot) => {
    const content = JSON.stringify([snapshot.id, snapshot.data()]);
    return texts.some((text) => content.includes(text));
  });
  return [...new Set(matches.map((snapshot) => snapshot.ref.parent.id))].sort();
}

function searchPersonalData({ email, avatarUrl, stayStart }) {
  return searchDatabase(
    "Zenobia",
    "Own caption",
    "own-push-token",
    email,
    avatarUrl,
    stayStart,
  );
}

test("leaves no personal data of an account that used every feature", async () => {
  const previousKeys = await getObjectStore().listKeys("");
  const { user } = await createActiveAccount();
  expect(await searchPersonalData(user)).toEqual([
    "blocks",
    "conversations",
    "messages",
    "photos",
    "suspensions",
    "users",
  ]);

  await callHandler(deleteUserAccount, user);

  await waitUntil(async () => {
    expect(await findAuthUser({ uid: user.id })).toBeNull();
    expect(previousKeys).toEqual(
      expect.arrayContaining(await getObjectStore().listKeys("")),
    );
    expect(await searchPersonalData(user)).toEqual([]);
    expect(COLLECTIONS_THAT_KEEP_IDS).toEqual(
      expect.arrayContaining(await searchDatabase(user.id)),
    );
  });
});

test("succeeds when the call is repeated after the Auth user is deleted", async () => {
  const user = await createTestUser();
  await callHandler(deleteUserAccount, user);
  await waitUntil(async () => (await findAuthUser({ uid: user.id })) === null);

  await expect(callHandler(deleteUserAccount, user)).resolves.toBeUndefined();
});

test("completes an interrupted deletion hourly, and removes its record once a pass finds nothing", async () => {
  const { user } = await createActiveAccount();
  await runWithoutTriggers(BACKEND_PORTS, async () => {
    await callHandler(deleteUserAccount, user);
    await updateDocument(`accountDeletions/${user.id}`, {
      requestedAt: Date.now() - HOUR_MS,
    });

    await purgeUserDataHourly.run({});
    expect(await searchPersonalData(user)).toEqual([]);
    expect(await readCollection("accountDeletions")).toHaveLength(1);

    await purgeUserDataHourly.run({});
    expect(await readCollection("accountDeletions")).toEqual([]);
  });
});

test("keeps a recent record although a pass finds nothing, because a call can still be in flight", async () => {
  const user = await createTestUser();
  await callHandler(deleteUserAccount, user);
  await deleteUserData(user.id, KEEP_MESSAGES);

  await purgeUserDataHourly.run({});

  expect(await readCollection("accountDeletions")).toHaveLength(1);
});

describe("deleteUserData", () => {
  test("keeps all of 600 messages, without the sender's name", async () => {
    const user = await createTestUser();
    await createTestMessages(user, { messageCount: 600, body: "Hello" });

    await deleteUserData(user.id, KEEP_MESSAGES);

    expect(await readCollection("conversations/resort/messages")).toMatchObject(
      Array(600).fill({ body: "Hello", senderDisplayName: null }),
    );
  });

  test("with shouldDeleteMessages, removes every copy of the user's messages and no other", async () => {
    const { user, otherUser } = await createActiveAccount();

    await deleteUserData(user.id, { shouldDeleteMessages: true });

    expect(
      await searchDatabase("Own room message", "Own direct message"),
    ).toEqual([]);
    expect(await searchDatabase("Received message")).toEqual(["messages"]);
    expect(await readCollection("conversations")).toMatchObject([
      { unreadCountByUserId: { [otherUser.id]: 0 } },
    ]);
  });

  test("lowers the attendee count once when three passes run in parallel", async () => {
    const user = await createTestUser();
    const event = await createTestEvent({ attendeeCount: 2 });
    await createTestAttendance(user, event);

    await Promise.all(
      [1, 2, 3].map(() => deleteUserData(user.id, KEEP_MESSAGES)),
    );

    expect(await readDocument(`events/${event.id}`)).toMatchObject({
      attendeeCount: 1,
    });
  });

  test("leaves another user's photo and its objects", async () => {
    const [user, otherUser] = [await createTestUser(), await createTestUser()];
    const photo = await submitTestPhoto(otherUser);

    await deleteUserData(user.id, KEEP_MESSAGES);

    expect(await readCollection("photos")).toEqual([photo]);
    expect(await listUserKeys(otherUser)).toHaveLength(2);
  });

  test("removes the name but keeps the photo records while the object store is down", async () => {
    const { user } = await createActiveAccount();
    await getFirestore().doc(`users/${user.id}`).delete();
    failObjectStoreRequests("DELETE");

    await expect(deleteUserData(user.id, KEEP_MESSAGES)).rejects.toMatchObject({
      code: "unavailable",
    });

    expect(await searchPersonalData(user)).toEqual(["photos"]);
  });
});
