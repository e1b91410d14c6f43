import { httpsCallable } from "firebase/functions";
import { readDocument } from "../support/database";
import { createTestClient } from "../support/testClient";
import { createTestEvent, createTestUser } from "../support/testData";

function attendEvent(firebase, event) {
  return httpsCallable(
    firebase.functions,
    "setAttendance",
  )({ eventId: event.id, isAttending: true });
}

test("a disconnected client's call does not reach the server", async () => {
  const event = await createTestEvent();
  const { firebase, connection } = await createTestClient(
    await createTestUser(),
  );

  connection.disconnect();

  await expect(attendEvent(firebase, event)).rejects.toMatchObject({
    code: "functions/internal",
  });
  expect(await readDocument(`events/${event.id}`)).toMatchObject({
    attendeeCount: 0,
  });
});

test("a reconnected client's call reaches the server", async () => {
  const event = await createTestEvent();
  const { firebase, connection } = await createTestClient(
    await createTestUser(),
  );
  connection.disconnect();

  connection.reconnect();
  await attendEvent(firebase, event);

  expect(await readDocument(`events/${event.id}`)).toMatchObject({
    attendeeCount: 1,
  });
});

test("a call whose response is dropped fails after the server has committed it", async () => {
  const event = await createTestEvent();
  const { firebase, connection } = await createTestClient(
    await createTestUser(),
  );

  connection.dropNextResponse("setAttendance");

  await expect(attendEvent(firebase, event)).rejects.toMatchObject({
    code: "functions/internal",
  });
  expect(await readDocument(`events/${event.id}`)).toMatchObject({
    attendeeCount: 1,
  });
});
