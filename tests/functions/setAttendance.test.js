import { setAttendance } from "../../functions/events/setAttendance";
import { callHandler } from "../support/callHandler";
import {
  readDocument,
  updateDocument,
  writeDocument,
} from "../support/database";
import {
  createTestAuthUser,
  createTestEvent,
  createTestUser,
} from "../support/testData";

function sendAttendance(user, event, fields) {
  return callHandler(setAttendance, user, {
    eventId: event.id,
    isAttending: true,
    ...fields,
  });
}

function sendInParallel(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

async function readAttendeeCount(event) {
  return (await readDocument(`events/${event.id}`)).attendeeCount;
}

let user;
let event;

beforeEach(async () => {
  [user, event] = await Promise.all([
    createTestUser({ allowContact: true }),
    createTestEvent({ updatedAt: 1000 }),
  ]);
});

test("stores the attendance with the user's allowContact", async () => {
  await sendAttendance(user, event);

  expect(await readDocument(`attendance/${event.id}_${user.id}`)).toMatchObject(
    { userId: user.id, eventId: event.id, allowContact: true, isListed: true },
  );
});

test("moves the event's updatedAt", async () => {
  await sendAttendance(user, event);

  expect((await readDocument(`events/${event.id}`)).updatedAt).toBeGreaterThan(
    1000,
  );
});

test("counts 10 parallel requests by one user once", async () => {
  await sendInParallel(10, () => sendAttendance(user, event));

  expect(await readAttendeeCount(event)).toBe(1);
});

test("counts 20 parallel users exactly", async () => {
  await sendInParallel(20, async () =>
    sendAttendance(await createTestUser(), event),
  );

  expect(await readAttendeeCount(event)).toBe(20);
});

test("10 parallel withdrawals lower the count once", async () => {
  await sendAttendance(user, event);

  await sendInParallel(10, () =>
    sendAttendance(user, event, { isAttending: false }),
  );

  expect(await readAttendeeCount(event)).toBe(0);
});

test("changes isListed on an existing attendance", async () => {
  await sendAttendance(user, event);

  await sendAttendance(user, event, { isListed: false });

  expect(await readDocument(`attendance/${event.id}_${user.id}`)).toMatchObject(
    { isListed: false },
  );
});

test("refuses to join a cancelled event", async () => {
  await updateDocument(`events/${event.id}`, { status: "cancelled" });

  await expect(sendAttendance(user, event)).rejects.toMatchObject({
    details: { reason: "event-cancelled" },
  });
});

test("allows leaving a cancelled event", async () => {
  await sendAttendance(user, event);
  await updateDocument(`events/${event.id}`, { status: "cancelled" });

  await sendAttendance(user, event, { isAttending: false });

  expect(await readAttendeeCount(event)).toBe(0);
});

test("refuses to join a deleted event", async () => {
  await writeDocument(`events/${event.id}`, {
    deletedAt: 2000,
    updatedAt: 2000,
  });

  await expect(sendAttendance(user, event)).rejects.toMatchObject({
    details: { reason: "event-not-found" },
  });
});

test("leaving a deleted event does not change its tombstone", async () => {
  await sendAttendance(user, event);
  await writeDocument(`events/${event.id}`, {
    deletedAt: 2000,
    updatedAt: 2000,
  });

  await sendAttendance(user, event, { isAttending: false });

  expect(await readDocument(`events/${event.id}`)).toEqual({
    id: event.id,
    deletedAt: 2000,
    updatedAt: 2000,
  });
});

test("refuses a guest", async () => {
  await expect(sendAttendance(null, event)).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("refuses an Auth user who has no profile", async () => {
  await expect(
    sendAttendance(await createTestAuthUser(), event),
  ).rejects.toMatchObject({
    code: "permission-denied",
    details: { reason: "sign-in-required" },
  });
});
