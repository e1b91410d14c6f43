import { getAuth } from "firebase-admin/auth";
import { suspendUser } from "../../functions/moderation/suspendUser";
import { createUserProfile } from "../../functions/users/createUserProfile";
import { deleteUserAccount } from "../../functions/users/deleteUserAccount";
import { deleteUserData } from "../../functions/users/deleteUserData";
import { callHandler } from "../support/callHandler";
import { readCollection, readDocument } from "../support/database";
import { createTestAuthUser, createTestUser } from "../support/testData";

function createProfile(user, overrides) {
  return callHandler(createUserProfile, user, {
    displayName: "Ana",
    hasAcceptedTerms: true,
    ...overrides,
  });
}

test("creates a holidaymaker who allows no contact, whatever the caller sends", async () => {
  const user = await createTestAuthUser();

  await createProfile(user, { role: "editor", allowContact: true });

  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    role: "holidaymaker",
    allowContact: false,
    termsAcceptedAt: expect.any(Number),
  });
});

test("returns the profile with the cleaned name and the stay", async () => {
  const stay = { stayStart: "2027-07-09", stayEnd: "2027-07-16" };

  const { profile } = await createProfile(await createTestAuthUser(), {
    displayName: "  Ana   Maria ",
    ...stay,
  });

  expect(profile).toMatchObject({ displayName: "Ana Maria", ...stay });
});

test("never overwrites a profile", async () => {
  const editor = await createTestUser({ displayName: "Eleni", role: "editor" });

  const { profile } = await createProfile(editor);

  expect(profile).toMatchObject({ displayName: "Eleni", role: "editor" });
});

test("returns the same profile to two parallel calls", async () => {
  const user = await createTestAuthUser();

  const replies = await Promise.all([
    createProfile(user),
    createProfile(user, { displayName: "Maria" }),
  ]);

  expect(replies[0]).toEqual(replies[1]);
});

test.each([
  ["hasAcceptedTerms", { hasAcceptedTerms: false }],
  ["displayName", { displayName: " A " }],
  ["displayName", { displayName: "A".repeat(31) }],
  ["stayEnd", { stayStart: "2027-07-09" }],
  ["stayEnd", { stayStart: "2027-07-09", stayEnd: "2027-07-08" }],
  ["stayEnd", { stayStart: "2027-07-01", stayEnd: "2027-08-30" }],
])("refuses %s in %j", async (fieldPath, overrides) => {
  await expect(
    createProfile(await createTestAuthUser(), overrides),
  ).rejects.toMatchObject({
    code: "invalid-argument",
    details: { fieldPath },
  });
});

test.each([
  ["is being deleted", (user) => callHandler(deleteUserAccount, user)],
  ["has no Auth user any more", (user) => getAuth().deleteUser(user.id)],
])(
  "refuses the token of an account that %s",
  async (_description, runDeletion) => {
    const user = await createTestAuthUser();
    await runDeletion(user);

    await expect(createProfile(user)).rejects.toMatchObject({
      details: { reason: "account-deleted" },
    });
  },
);

test("carries a suspension over to a new account with the same address", async () => {
  const editor = await createTestUser({ role: "editor" });
  const deletedUser = await createTestUser();
  await callHandler(suspendUser, editor, {
    userId: deletedUser.id,
    duration: "week",
  });
  const { suspendedUntil } = await readDocument(`users/${deletedUser.id}`);
  await callHandler(deleteUserAccount, deletedUser);
  await deleteUserData(deletedUser.id, { shouldDeleteMessages: false });
  const newUser = await createTestAuthUser({ email: deletedUser.email });

  const { profile } = await createProfile(newUser);

  expect(profile.suspendedUntil).toBe(suspendedUntil);
  expect(await readCollection("suspensions")).toMatchObject([
    { userId: newUser.id, suspendedUntil },
  ]);
});
