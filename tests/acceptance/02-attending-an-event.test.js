import { screen, waitFor } from "@testing-library/react-native";
import { signInWithCode, submitNewProfile } from "../support/accountActions";
import { readCollection, readDocument } from "../support/database";
import { renderApp } from "../support/renderApp";
import { createTestEmail, createTestEvent } from "../support/testData";
import { pressButton } from "../support/userActions";

test('a guest who taps "I\'m going" signs in, returns to the event and is counted once', async () => {
  const event = await createTestEvent({ attendeeCount: 3 });
  const app = await renderApp({ location: `/events/${event.id}` });

  await pressButton("I'm going");
  await signInWithCode(createTestEmail());
  await submitNewProfile("Ana");

  expect(
    await screen.findByRole("button", { name: "You're going" }),
  ).toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/events/${event.id}`);
  await waitFor(async () =>
    expect(await readCollection("attendance")).toMatchObject([
      { eventId: event.id },
    ]),
  );
  expect(await readDocument(`events/${event.id}`)).toMatchObject({
    attendeeCount: 4,
  });
  await waitFor(() =>
    expect(screen.getByTestId("attendee-count")).toHaveTextContent("4 going"),
  );
});
