import { getFirestore } from "firebase-admin/firestore";
import { listAttendees } from "../../functions/events/listAttendees";
import { callHandler } from "../support/callHandler";
import {
  createTestAttendance,
  createTestAttendees,
  createTestBlock,
} from "../support/chatData";
import { updateDocument } from "../support/database";
import { createTestEvent, createTestUser } from "../support/testData";

const EMPTY_PAGE = { attendees: [], nextCursor: null };

let event;
let viewer;

beforeEach(async () => {
  event = await createTestEvent();
  viewer = await createTestUser({ allowContact: true });
});

function readPage(cursor) {
  return callHandler(listAttendees, viewer, { eventId: event.id, cursor });
}

function getUserIds(page) {
  return page.attendees.map((attendee) => attendee.userId);
}

test("returns only the id, name and avatar of an attendee", async () => {
  const attendee = await createTestUser({
    displayName: "Ben",
    allowContact: true,
    avatarUrl: "https://media.example.com/ben.jpg",
  });
  await createTestAttendance(attendee, event);

  expect(await readPage()).toEqual({
    attendees: [
      {
        userId: attendee.id,
        displayName: "Ben",
        avatarUrl: "https://media.example.com/ben.jpg",
      },
    ],
    nextCursor: null,
  });
});

test.each([
  [
    "has hidden from this list",
    (attendee) => createTestAttendance(attendee, event, { isListed: false }),
  ],
  ["has blocked the viewer", (attendee) => createTestBlock(attendee, viewer)],
  ["is blocked by the viewer", (attendee) => createTestBlock(viewer, attendee)],
  [
    "is suspended",
    ({ id }) =>
      updateDocument(`users/${id}`, { suspendedUntil: Date.now() + 3_600_000 }),
  ],
  [
    "has deleted their profile",
    ({ id }) => getFirestore().doc(`users/${id}`).delete(),
  ],
])("omits an attendee who %s", async (_, hideAttendee) => {
  const [attendee] = await createTestAttendees(event, { attendeeCount: 2 });

  await hideAttendee(attendee);

  expect(getUserIds(await readPage())).toEqual(["attendee-0002"]);
});

test("omits an attendee with contact off whose attendance still has it on", async () => {
  await createTestAttendance(
    await createTestUser({ allowContact: false }),
    event,
    { allowContact: true },
  );

  expect(await readPage()).toEqual(EMPTY_PAGE);
});

test("omits the viewer", async () => {
  await createTestAttendance(viewer, event);

  expect(await readPage()).toEqual(EMPTY_PAGE);
});

test("omits the attendees of other events", async () => {
  await createTestAttendees(await createTestEvent(), { attendeeCount: 1 });

  expect(await readPage()).toEqual(EMPTY_PAGE);
});

test("returns 45 attendees once each, in pages of 20", async () => {
  await createTestAttendees(event, { attendeeCount: 45 });

  const firstPage = await readPage();
  const secondPage = await readPage(firstPage.nextCursor);
  const thirdPage = await readPage(secondPage.nextCursor);

  const pages = [firstPage, secondPage, thirdPage];
  expect(pages.map((page) => page.attendees.length)).toEqual([20, 20, 5]);
  expect(new Set(pages.flatMap(getUserIds)).size).toBe(45);
  expect(thirdPage.nextCursor).toBeNull();
});

test("fills a page past a long run of hidden attendees", async () => {
  const attendees = await createTestAttendees(event, { attendeeCount: 50 });
  await Promise.all(
    attendees.slice(0, 25).map((attendee) => createTestBlock(attendee, viewer)),
  );

  const page = await readPage();

  expect(page.attendees).toHaveLength(20);
  expect(page.nextCursor).toBe("attendee-0045");
});

test("returns no cursor if only a hidden attendee follows the page", async () => {
  const attendees = await createTestAttendees(event, { attendeeCount: 21 });
  await createTestBlock(attendees.at(-1), viewer);

  expect(await readPage()).toMatchObject({ nextCursor: null });
});

test("treats a cursor that matches no attendee as a position", async () => {
  await createTestAttendees(event, { attendeeCount: 2 });

  expect(getUserIds(await readPage("attendee-0001-absent"))).toEqual([
    "attendee-0002",
  ]);
});

test("refuses a guest", async () => {
  await expect(
    callHandler(listAttendees, null, { eventId: event.id }),
  ).rejects.toMatchObject({ code: "unauthenticated" });
});
