import { findAuthUser } from "../../functions/auth/authUsers";
import { deleteAbandonedAuthUsers } from "../../functions/auth/deleteAbandonedAuthUsers";
import { HOUR_MS } from "../../functions/domain/durations";
import { advanceClock } from "../support/testClock";
import { createTestAuthUser, createTestUser } from "../support/testData";

async function findUserAfterCleanup(user, { elapsedHours }) {
  advanceClock(elapsedHours * HOUR_MS);
  await deleteAbandonedAuthUsers.run({});
  return findAuthUser({ uid: user.id });
}

test("deletes an Auth user who has had no profile for a day", async () => {
  const user = await createTestAuthUser();

  expect(await findUserAfterCleanup(user, { elapsedHours: 25 })).toBeNull();
});

test("keeps an Auth user who may still create a profile", async () => {
  const user = await createTestAuthUser();

  expect(await findUserAfterCleanup(user, { elapsedHours: 23 })).not.toBeNull();
});

test("keeps an Auth user who has a profile", async () => {
  const user = await createTestUser();

  expect(await findUserAfterCleanup(user, { elapsedHours: 25 })).not.toBeNull();
});
