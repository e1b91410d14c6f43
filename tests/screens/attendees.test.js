import { screen, userEvent } from "@testing-library/react-native";
import { createTestAttendance, createTestAttendees } from "../support/chatData";
import { selectSheetOption } from "../support/chatScreen";
import { readDocument, waitForDocument } from "../support/database";
import { renderApp } from "../support/renderApp";
import { createTestEvent, createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";

let event;

beforeEach(async () => {
  event = await createTestEvent({ attendeeCount: 3 });
});

function renderEventDetail(user) {
  return renderApp({ user, location: `/events/${event.id}` });
}

async function createAttendingUser(profileFields) {
  const user = await createTestUser(profileFields);
  await createTestAttendance(user, event);
  return user;
}

test("shows a guest the count and a sign-in prompt, and no names", async () => {
  await createTestAttendees(event, { attendeeCount: 3 });
  const app = await renderEventDetail();

  expect(await screen.findByText("Who's going (3)")).toBeVisible();
  expect(screen.queryByText("Attendee 0001")).toBeNull();
  await pressButton("Sign in to meet them");
  expect(app.getPathname()).toBe("/sign-in");
});

test("adds the next page on request", async () => {
  await createTestAttendees(event, { attendeeCount: 22 });
  await renderEventDetail(await createTestUser());
  expect(await screen.findAllByText(/^Attendee \d+$/)).toHaveLength(20);

  await pressButton("Show more people");

  await screen.findByText("Attendee 0022");
  expect(screen.getAllByText(/^Attendee \d+$/)).toHaveLength(22);
  expect(screen.queryByText("Show more people")).toBeNull();
});

test("repeats a page request that failed", async () => {
  await createTestAttendees(event, { attendeeCount: 21 });
  const app = await renderEventDetail(await createTestUser());
  const showMoreButton = await screen.findByText("Show more people");
  app.dropNextResponse("listAttendees");
  await userEvent.press(showMoreButton);

  await userEvent.press(await screen.findByText("Try again"));

  expect(await screen.findByText("Attendee 0021")).toBeVisible();
});

test("loads a list that was opened offline once the connection returns", async () => {
  await createTestAttendees(event, { attendeeCount: 1 });
  const app = await renderApp({
    user: await createTestUser(),
    location: "/events",
  });
  const eventRow = await screen.findByRole("button", { name: "Test Event" });
  await app.disconnect();
  await userEvent.press(eventRow);
  expect(
    await screen.findByText("You'll see who's going when you're back online."),
  ).toBeVisible();

  await app.reconnect();

  expect(await screen.findByText("Attendee 0001")).toBeVisible();
});

test("tells an attendee with contact off that they are hidden, and turns it on", async () => {
  const user = await createAttendingUser({ allowContact: false });
  await renderEventDetail(user);
  expect(await screen.findByText("You're hidden from this list")).toBeVisible();

  await pressButton("Turn on contact");

  expect(
    screen.getByRole("switch", { name: "Show me on this list" }),
  ).toBeChecked();
  await waitForDocument(`attendance/${event.id}_${user.id}`, {
    allowContact: true,
  });
});

test("hides an attendee from this event's list without changing the count", async () => {
  const user = await createAttendingUser({ allowContact: true });
  await renderEventDetail(user);

  await userEvent.press(
    await screen.findByRole("switch", { name: "Show me on this list" }),
  );

  await waitForDocument(`attendance/${event.id}_${user.id}`, {
    isListed: false,
  });
  expect(await readDocument(`events/${event.id}`)).toMatchObject({
    attendeeCount: 3,
  });
});

test("tells a suspended attendee that they are not listed", async () => {
  await renderEventDetail(
    await createAttendingUser({
      allowContact: true,
      suspendedUntil: Date.now() + 3_600_000,
    }),
  );

  expect(await screen.findByText(/appear in attendee lists/)).toBeVisible();
  expect(screen.queryByRole("switch")).toBeNull();
});

test("passes a name with URL characters to the conversation unchanged", async () => {
  await createAttendingUser({
    displayName: "100% Ζωή & co? #1+1 🎉",
    allowContact: true,
  });
  await renderEventDetail(await createTestUser());

  await pressButton(/^Message 100%/);

  expect(
    await screen.findByRole("heading", { name: "100% Ζωή & co? #1+1 🎉" }),
  ).toBeVisible();
});

test("removes an attendee from the open list once they are blocked", async () => {
  await createAttendingUser({ displayName: "Ben", allowContact: true });
  const app = await renderEventDetail(await createTestUser());
  await pressButton("Message Ben");

  await pressButton("Report or block");
  await selectSheetOption("Block this person");
  await selectSheetOption("Block");
  await app.goBack();

  expect(await screen.findByText(/^Nobody to message yet/)).toBeVisible();
});
