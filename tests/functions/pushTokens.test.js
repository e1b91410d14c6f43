import { deletePushToken } from "../../functions/notifications/deletePushToken";
import { savePushToken } from "../../functions/notifications/savePushToken";
import { callHandler } from "../support/callHandler";
import { readCollection, readDocument } from "../support/database";
import { createTestUser } from "../support/testData";

const REGISTRATION = {
  pushToken: "dGVzdA:APA91b-x_Y",
  pushPlatform: "android",
};

async function readHolderIds() {
  const users = await readCollection("users");
  return users
    .filter((user) => user.pushToken === REGISTRATION.pushToken)
    .map((user) => user.id);
}

test("savePushToken stores the token and its platform", async () => {
  const user = await createTestUser();

  await callHandler(savePushToken, user, REGISTRATION);

  expect(await readDocument(`users/${user.id}`)).toMatchObject(REGISTRATION);
});

test("savePushToken removes the token from its previous account", async () => {
  await createTestUser(REGISTRATION);
  const nextUser = await createTestUser();

  await callHandler(savePushToken, nextUser, REGISTRATION);

  expect(await readHolderIds()).toEqual([nextUser.id]);
});

test("parallel saves leave the token with at most one account", async () => {
  const users = await Promise.all(
    Array.from({ length: 5 }, () => createTestUser()),
  );

  await Promise.all(
    users.map((user) => callHandler(savePushToken, user, REGISTRATION)),
  );

  expect((await readHolderIds()).length).toBeLessThanOrEqual(1);
});

test("savePushToken refuses a guest", async () => {
  await expect(
    callHandler(savePushToken, null, REGISTRATION),
  ).rejects.toMatchObject({ code: "unauthenticated" });
});

test("deletePushToken removes only the given token, without sign-in", async () => {
  await createTestUser(REGISTRATION);
  const otherUser = await createTestUser({
    pushToken: "other",
    pushPlatform: "ios",
  });

  await callHandler(deletePushToken, null, {
    pushToken: REGISTRATION.pushToken,
  });

  expect(await readHolderIds()).toEqual([]);
  expect((await readDocument(`users/${otherUser.id}`)).pushToken).toBe("other");
});

test.each([
  ["null", null],
  ["empty", ""],
  ["1,025 characters long", "a".repeat(1025)],
])(
  "deletePushToken refuses a token that is %s",
  async (description, pushToken) => {
    await expect(
      callHandler(deletePushToken, null, { pushToken }),
    ).rejects.toMatchObject({ code: "invalid-argument" });
  },
);
