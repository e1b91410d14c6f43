import { screen, userEvent } from "@testing-library/react-native";
import { buildDirectConversationId } from "../../functions/domain/conversationId";
import { setAttendance } from "../../functions/events/setAttendance";
import { callHandler } from "../support/callHandler";
import { renderApp } from "../support/renderApp";
import { createTestEvent, createTestUser } from "../support/testData";

test("lists only the attendee who allows contact, and a tap opens a conversation", async () => {
  const event = await createTestEvent();
  const ana = await createTestUser({ displayName: "Ana", allowContact: false });
  const ben = await createTestUser({ displayName: "Ben", allowContact: true });
  await callHandler(setAttendance, ana, {
    eventId: event.id,
    isAttending: true,
  });
  await callHandler(setAttendance, ben, {
    eventId: event.id,
    isAttending: true,
  });
  const viewer = await createTestUser();

  const app = await renderApp({
    user: viewer,
    location: `/events/${event.id}`,
  });

  const attendeeRows = await screen.findAllByRole("button", {
    name: /^Message /,
  });
  expect(attendeeRows).toHaveLength(1);
  expect(attendeeRows[0]).toHaveAccessibleName("Message Ben");

  await userEvent.press(attendeeRows[0]);

  expect(await screen.findByRole("heading", { name: "Ben" })).toBeVisible();
  expect(screen.getByLabelText("Message")).toBeVisible();
  expect(app.getPathname()).toBe(
    `/conversations/${buildDirectConversationId(viewer.id, ben.id)}`,
  );
});
