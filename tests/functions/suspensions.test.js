import { getAuth } from "firebase-admin/auth";
import { liftSuspension } from "../../functions/moderation/liftSuspension";
import { getSuspensionEnd } from "../../functions/moderation/suspensions";
import { suspendUser } from "../../functions/moderation/suspendUser";
import { createUserProfile } from "../../functions/users/createUserProfile";
import { deleteUserAccount } from "../../functions/users/deleteUserAccount";
import { callHandler } from "../support/callHandler";
import {
  readCollection,
  readDocument,
  updateDocument,
} from "../support/database";
import { createTestAuthUser, createTestUser } from "../support/testData";
import { waitUntil } from "../support/waitUntil";

let editor;
let user;

beforeEach(async () => {
  [editor, user] = await Promise.all([
    createTestUser({ role: "editor" }),
    createTestUser({ displayName: "Tom" }),
  ]);
});

async function suspendAsEditor(duration) {
  await callHandler(suspendUser, editor, { userId: user.id, duration });
  const [suspension] = await readCollection("suspensions");
  return suspension;
}

function liftAsEditor(suspension) {
  return callHandler(liftSuspension, editor, { suspensionId: suspension.id });
}

async function deleteAndPurgeUser() {
  await callHandler(deleteUserAccount, user, {});
  await waitUntil(async () => {
    expect(await readCollection("suspensions")).toMatchObject([
      { userId: null },
    ]);
    await expect(getAuth().getUser(user.id)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });
}

async function createReplacementUser(email = user.email) {
  const authUser = await createTestAuthUser({ email });
  await callHandler(createUserProfile, authUser, {
    displayName: "Thomas",
    stayStart: null,
    stayEnd: null,
    hasAcceptedTerms: true,
  });
  return authUser;
}

async function readSuspendedUntil({ id }) {
  return (await readDocument(`users/${id}`)).suspendedUntil;
}

test("stores the suspension on the profile and in a record without the address", async () => {
  const nowMs = Date.now();
  jest.spyOn(Date, "now").mockReturnValue(nowMs);

  const suspension = await suspendAsEditor("day");

  expect(await readSuspendedUntil(user)).toBe(nowMs + 86_400_000);
  expect(suspension).toMatchObject({
    userId: user.id,
    displayName: "Tom",
    suspendedUntil: nowMs + 86_400_000,
  });
  expect(JSON.stringify(suspension)).not.toContain(user.email);
});

test("does not shorten an active suspension", async () => {
  const { suspendedUntil } = await suspendAsEditor("week");

  await suspendAsEditor("day");

  expect(await readSuspendedUntil(user)).toBe(suspendedUntil);
});

test("refuses to suspend an editor", async () => {
  await expect(
    callHandler(suspendUser, editor, { userId: editor.id, duration: "day" }),
  ).rejects.toMatchObject({
    details: { reason: "target-is-editor" },
  });
});

test("refuses to suspend a deleted account", async () => {
  await expect(
    callHandler(suspendUser, editor, { userId: "deleted", duration: "day" }),
  ).rejects.toMatchObject({
    details: { reason: "user-not-found" },
  });
});

test("ignores an expired record that the TTL policy has not deleted", async () => {
  const suspension = await suspendAsEditor("day");
  await updateDocument(`suspensions/${suspension.id}`, {
    suspendedUntil: Date.now() - 1,
  });

  expect(await getSuspensionEnd(user.email)).toBeNull();
});

test("lifts a suspension, also when the call repeats", async () => {
  const suspension = await suspendAsEditor("season");

  await Promise.all([liftAsEditor(suspension), liftAsEditor(suspension)]);

  expect(await readSuspendedUntil(user)).toBeNull();
  expect(await readCollection("suspensions")).toEqual([]);
});

test("removes the name from the record when the account is deleted", async () => {
  const { suspendedUntil } = await suspendAsEditor("week");

  await deleteAndPurgeUser();

  expect(await readCollection("suspensions")).toMatchObject([
    { displayName: null, suspendedUntil },
  ]);
});

test("suspends a new account with the same address", async () => {
  const { suspendedUntil } = await suspendAsEditor("week");
  await deleteAndPurgeUser();

  const replacementUser = await createReplacementUser();

  expect(await readSuspendedUntil(replacementUser)).toBe(suspendedUntil);
  expect(await readCollection("suspensions")).toMatchObject([
    { displayName: "Thomas" },
  ]);
});

test("lifts the suspension of a new account with the same address", async () => {
  const suspension = await suspendAsEditor("week");
  await deleteAndPurgeUser();
  const replacementUser = await createReplacementUser();

  await liftAsEditor(suspension);

  expect(await readSuspendedUntil(replacementUser)).toBeNull();
});

test("lifts a suspension while the address has no account", async () => {
  const suspension = await suspendAsEditor("week");
  await deleteAndPurgeUser();

  await liftAsEditor(suspension);

  expect(await readSuspendedUntil(await createReplacementUser())).toBeNull();
});

describe("a new account with a +tag alias of a suspended address", () => {
  let suspension;
  let aliasUser;

  beforeEach(async () => {
    suspension = await suspendAsEditor("week");
    aliasUser = await createReplacementUser(user.email.replace("@", "+2@"));
  });

  test("is suspended until the same time", async () => {
    expect(await readSuspendedUntil(aliasUser)).toBe(suspension.suspendedUntil);
  });

  test("has its own record, whose removal leaves the first account suspended", async () => {
    const suspensions = await readCollection("suspensions");

    await liftAsEditor(
      suspensions.find(({ userId }) => userId === aliasUser.id),
    );

    expect(await readSuspendedUntil(aliasUser)).toBeNull();
    expect(await readCollection("suspensions")).toEqual([suspension]);
  });
});
