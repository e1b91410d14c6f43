import { randomUUID } from "node:crypto";
import { deleteContent } from "../../functions/content/deleteContent";
import { saveEventSeries } from "../../functions/content/saveEventSeries";
import { setEventStatus } from "../../functions/content/setEventStatus";
import { updateEventSeries } from "../../functions/content/updateEventSeries";
import { setAttendance } from "../../functions/events/setAttendance";
import { callHandler } from "../support/callHandler";
import { readCollection, updateDocument } from "../support/database";
import { createTestEvent, createTestUser } from "../support/testData";

// Three Mondays. The clocks change between the second and the third.
const SCHEDULE = {
  firstDate: "2038-10-18",
  lastDate: "2038-11-01",
  isoWeekdays: [1],
  startTime: "23:00",
  endTime: "04:00",
};

let editor;
let seriesId;

beforeEach(async () => {
  editor = await createTestUser({ role: "editor" });
  seriesId = randomUUID();
});

async function readSeriesEvents() {
  const events = await readCollection("events");
  return events
    .filter((event) => event.seriesId === seriesId)
    .sort((first, second) => first.startsAt - second.startsAt);
}

async function readSeriesField(fieldName) {
  return (await readSeriesEvents()).map((event) => event[fieldName]);
}

async function readStartTimes() {
  return (await readSeriesField("startsAt")).map((startsAt) =>
    new Date(startsAt).toISOString().slice(5, 16),
  );
}

async function saveSeries({
  fields = { title: "Foam party" },
  schedule = SCHEDULE,
} = {}) {
  await callHandler(saveEventSeries, editor, { seriesId, fields, schedule });
  return readSeriesEvents();
}

function updateFromEvent(event, changes) {
  return callHandler(updateEventSeries, editor, {
    eventId: event.id,
    fields: { ...event, ...changes },
  });
}

describe("saveEventSeries", () => {
  test("stores an ordinary event for each date, at the same resort time", async () => {
    const [firstEvent] = await saveSeries();

    expect(firstEvent).toMatchObject({
      title: "Foam party",
      status: "scheduled",
      attendeeCount: 0,
      deletedAt: null,
    });
    expect(await readStartTimes()).toEqual([
      "10-18T20:00",
      "10-25T20:00",
      "11-01T21:00",
    ]);
  });

  test("creates no copies when the same save runs concurrently", async () => {
    await Promise.all([saveSeries(), saveSeries()]);

    expect(await readCollection("events")).toHaveLength(3);
  });

  test("leaves only the second version when the form changed before a retry", async () => {
    await saveSeries();

    await saveSeries({
      fields: { title: "Paint party" },
      schedule: {
        ...SCHEDULE,
        firstDate: "2038-10-25",
        lastDate: "2038-11-08",
      },
    });

    expect(await readStartTimes()).toEqual([
      "10-25T20:00",
      "11-01T21:00",
      "11-08T21:00",
    ]);
    expect(await readSeriesField("title")).toEqual([
      "Paint party",
      "Paint party",
      "Paint party",
    ]);
  });

  test("does not restore a deleted date on a late retry", async () => {
    const [, secondEvent] = await saveSeries();
    await callHandler(deleteContent, editor, {
      collectionName: "events",
      id: secondEvent.id,
    });

    await saveSeries();

    expect(await readStartTimes()).toEqual(["10-18T20:00", "11-01T21:00"]);
  });

  test("stores nothing for an unknown venue", async () => {
    await expect(
      saveSeries({ fields: { title: "Foam party", venueId: "unknown" } }),
    ).rejects.toMatchObject({
      details: { reason: "venue-not-found" },
    });

    expect(await readCollection("events")).toEqual([]);
  });
});

describe("updateEventSeries", () => {
  test("changes the event and those that follow, in no other series", async () => {
    const [, secondEvent, thirdEvent] = await saveSeries();
    await createTestEvent({
      seriesId: randomUUID(),
      startsAt: thirdEvent.startsAt,
    });

    const result = await updateFromEvent(secondEvent, { title: "Paint party" });

    expect(result).toEqual({ eventCount: 2 });
    expect(await readSeriesField("title")).toEqual([
      "Foam party",
      "Paint party",
      "Paint party",
    ]);
  });

  test("keeps a later event's own value of a field that the edit did not change", async () => {
    const [firstEvent, , thirdEvent] = await saveSeries();
    await updateDocument(`events/${thirdEvent.id}`, {
      title: "Closing party",
      status: "cancelled",
    });

    await updateFromEvent(firstEvent, { priceText: "€15" });

    expect((await readSeriesEvents())[2]).toMatchObject({
      title: "Closing party",
      status: "cancelled",
      priceText: "€15",
    });
  });

  test("keeps attendance", async () => {
    const [firstEvent, secondEvent] = await saveSeries();
    await callHandler(setAttendance, editor, {
      eventId: secondEvent.id,
      isAttending: true,
    });

    await updateFromEvent(firstEvent, {
      startsAt: Date.parse("2038-10-18T21:00+03:00"),
    });

    expect(await readSeriesField("attendeeCount")).toEqual([0, 1, 0]);
    expect(await readCollection("attendance")).toMatchObject([
      { eventId: secondEvent.id },
    ]);
  });

  test("moves every date once when the call is repeated", async () => {
    const [firstEvent] = await saveSeries();
    const changes = { startsAt: Date.parse("2038-10-19T00:30+03:00") };

    await updateFromEvent(firstEvent, changes);
    await updateFromEvent(firstEvent, changes);

    expect(await readStartTimes()).toEqual([
      "10-18T21:30",
      "10-25T21:30",
      "11-01T22:30",
    ]);
  });
});

describe("setEventStatus", () => {
  test("cancels one event with a reason", async () => {
    const [, secondEvent] = await saveSeries();

    await callHandler(setEventStatus, editor, {
      eventId: secondEvent.id,
      status: "cancelled",
      cancellationReason: " High winds ",
    });

    expect(await readSeriesField("status")).toEqual([
      "scheduled",
      "cancelled",
      "scheduled",
    ]);
    expect(await readSeriesField("cancellationReason")).toEqual([
      null,
      "High winds",
      null,
    ]);
  });

  test("keeps the reason of a later event that is already cancelled", async () => {
    const [firstEvent, secondEvent] = await saveSeries();
    await updateDocument(`events/${secondEvent.id}`, {
      status: "cancelled",
      cancellationReason: "Private hire",
    });

    await callHandler(setEventStatus, editor, {
      eventId: firstEvent.id,
      status: "cancelled",
      cancellationReason: "Flood",
      includesFollowing: true,
    });

    expect(await readSeriesField("cancellationReason")).toEqual([
      "Flood",
      "Private hire",
      "Flood",
    ]);
  });

  test("reinstates the event and those that follow, and clears their reason", async () => {
    const [firstEvent, secondEvent] = await saveSeries();
    await callHandler(setEventStatus, editor, {
      eventId: firstEvent.id,
      status: "cancelled",
      cancellationReason: "Closed",
      includesFollowing: true,
    });

    await callHandler(setEventStatus, editor, {
      eventId: secondEvent.id,
      status: "scheduled",
      includesFollowing: true,
    });

    expect(await readSeriesField("status")).toEqual([
      "cancelled",
      "scheduled",
      "scheduled",
    ]);
    expect(await readSeriesField("cancellationReason")).toEqual([
      "Closed",
      null,
      null,
    ]);
  });
});

describe("deleteContent with includesFollowing", () => {
  test("deletes the event and those that follow", async () => {
    const [, secondEvent] = await saveSeries();

    await callHandler(deleteContent, editor, {
      collectionName: "events",
      id: secondEvent.id,
      includesFollowing: true,
    });

    expect(await readStartTimes()).toEqual(["10-18T20:00"]);
  });

  test("deletes only itself when the event has no series", async () => {
    const event = await createTestEvent();
    await createTestEvent({ startsAt: event.endsAt });

    const result = await callHandler(deleteContent, editor, {
      collectionName: "events",
      id: event.id,
      includesFollowing: true,
    });

    expect(result).toEqual({ deletedCount: 1 });
  });
});
