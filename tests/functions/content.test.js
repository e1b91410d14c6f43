import { randomUUID } from "node:crypto";
import { deleteContent } from "../../functions/content/deleteContent";
import { reorderContent } from "../../functions/content/reorderContent";
import { saveContent } from "../../functions/content/saveContent";
import { DAY_MS } from "../../functions/domain/durations";
import { callHandler } from "../support/callHandler";
import { readCollection, readDocument } from "../support/database";
import {
  createTestEvent,
  createTestUser,
  createTestVenue,
} from "../support/testData";

const EVENT_FIELDS = {
  title: "Foam party",
  startsAt: Date.parse("2037-07-09T20:00Z"),
  endsAt: Date.parse("2037-07-10T01:00Z"),
};
const TRACK_FIELDS = {
  title: "Meltemi",
  artist: "Nefeli",
  audioUrl: "https://example.com/a.mp3",
  durationSec: 180,
};

let editor;

beforeEach(async () => {
  editor = await createTestUser({ role: "editor" });
});

function saveDocument(collectionName, id, fields) {
  return callHandler(saveContent, editor, { collectionName, id, fields });
}

function deleteDocument(collectionName, id) {
  return callHandler(deleteContent, editor, { collectionName, id });
}

async function createTracks(ids) {
  for (const id of ids) {
    await saveDocument("tracks", id, TRACK_FIELDS);
  }
}

async function readTrackPositions() {
  const tracks = await readCollection("tracks");
  return Object.fromEntries(tracks.map(({ id, position }) => [id, position]));
}

describe("saveContent", () => {
  test("creates a scheduled event with no attendees", async () => {
    await saveDocument("events", "foam", EVENT_FIELDS);

    expect(await readDocument("events/foam")).toEqual({
      ...EVENT_FIELDS,
      id: "foam",
      venueId: null,
      description: "",
      imageUrl: null,
      priceText: null,
      bookingUrl: null,
      status: "scheduled",
      cancellationReason: null,
      attendeeCount: 0,
      seriesId: null,
      updatedAt: expect.any(Number),
      deletedAt: null,
    });
  });

  test("writes nothing when a save is repeated", async () => {
    await saveDocument("events", "foam", EVENT_FIELDS);
    const eventsAfterFirstSave = await readCollection("events");

    await saveDocument("events", "foam", EVENT_FIELDS);

    expect(await readCollection("events")).toEqual(eventsAfterFirstSave);
  });

  test("keeps an event's attendee count, cancellation and series", async () => {
    const serverFields = {
      attendeeCount: 7,
      status: "cancelled",
      cancellationReason: "Wind",
      seriesId: "fridays",
    };
    const event = await createTestEvent(serverFields);

    await saveDocument("events", event.id, {
      ...EVENT_FIELDS,
      attendeeCount: 0,
    });

    expect(await readDocument(`events/${event.id}`)).toMatchObject({
      ...serverFields,
      title: "Foam party",
    });
  });

  test("accepts an address under MEDIA_BASE_URL", async () => {
    const imageUrl = `${process.env.MEDIA_BASE_URL}/media/a.jpg`;

    await saveDocument("events", "foam", { ...EVENT_FIELDS, imageUrl });

    expect(await readDocument("events/foam")).toMatchObject({ imageUrl });
  });

  test("names the invalid field", async () => {
    await expect(
      saveDocument("events", "foam", {
        ...EVENT_FIELDS,
        bookingUrl: "http://example.com",
      }),
    ).rejects.toMatchObject({
      code: "invalid-argument",
      details: { fieldPath: "bookingUrl" },
    });
  });

  test("refuses an announcement that has already expired", async () => {
    await expect(
      saveDocument("announcements", "wind", {
        text: "High winds",
        expiresAt: Date.now() - 1,
      }),
    ).rejects.toMatchObject({ details: { fieldPath: "expiresAt" } });
  });

  test("refuses a collection that is not guide content", async () => {
    await expect(
      saveDocument("users", editor.id, { role: "editor" }),
    ).rejects.toMatchObject({
      details: { fieldPath: "collectionName" },
    });
  });

  test("refuses an event at an unknown venue", async () => {
    await expect(
      saveDocument("events", "foam", {
        ...EVENT_FIELDS,
        venueId: randomUUID(),
      }),
    ).rejects.toMatchObject({
      details: { reason: "venue-not-found" },
    });
  });

  test("does not restore a deleted document", async () => {
    await saveDocument("events", "foam", EVENT_FIELDS);
    await deleteDocument("events", "foam");

    await expect(
      saveDocument("events", "foam", EVENT_FIELDS),
    ).rejects.toMatchObject({
      details: { reason: "content-deleted" },
    });
  });

  test("appends a new track and leaves an edited one at its position", async () => {
    await createTracks(["first", "second"]);

    await saveDocument("tracks", "first", {
      ...TRACK_FIELDS,
      title: "Meltemi (remix)",
    });

    expect(await readTrackPositions()).toEqual({ first: 0, second: 1 });
  });
});

describe("deleteContent", () => {
  test("leaves a tombstone with no content", async () => {
    const event = await createTestEvent();

    await deleteDocument("events", event.id);

    expect(await readDocument(`events/${event.id}`)).toEqual({
      id: event.id,
      updatedAt: expect.any(Number),
      deletedAt: expect.any(Number),
    });
  });

  test("changes nothing when it is repeated", async () => {
    const event = await createTestEvent();
    await deleteDocument("events", event.id);
    const tombstone = await readDocument(`events/${event.id}`);

    const result = await deleteDocument("events", event.id);

    expect(result).toEqual({ deletedCount: 0 });
    expect(await readDocument(`events/${event.id}`)).toEqual(tombstone);
  });

  test("refuses a venue with upcoming events, and names them", async () => {
    const venue = await createTestVenue();
    await createTestEvent({
      venueId: venue.id,
      title: "Foam party",
      startsAt: Date.now() + DAY_MS,
    });
    await createTestEvent({
      venueId: venue.id,
      title: "Karaoke",
      startsAt: Date.now() + 2 * DAY_MS,
    });
    await createTestEvent({
      venueId: venue.id,
      title: "Foam party",
      startsAt: Date.now() + 8 * DAY_MS,
    });

    await expect(deleteDocument("venues", venue.id)).rejects.toMatchObject({
      details: {
        reason: "venue-has-events",
        eventCount: 3,
        eventTitles: ["Foam party", "Karaoke"],
      },
    });
  });

  test("deletes a venue whose events have ended, and they stay editable", async () => {
    const venue = await createTestVenue();
    const event = await createTestEvent({
      venueId: venue.id,
      startsAt: Date.now() - DAY_MS,
    });

    const result = await deleteDocument("venues", venue.id);
    await saveDocument("events", event.id, {
      ...event,
      title: "Closing party",
    });

    expect(result).toEqual({ deletedCount: 1 });
    expect(await readDocument(`events/${event.id}`)).toMatchObject({
      title: "Closing party",
    });
  });
});

describe("reorderContent", () => {
  test("numbers the tracks in the given order", async () => {
    await createTracks(["a", "b", "c"]);

    await callHandler(reorderContent, editor, {
      collectionName: "tracks",
      orderedIds: ["c", "a", "b"],
    });

    expect(await readTrackPositions()).toEqual({ c: 0, a: 1, b: 2 });
  });

  test("skips a track deleted meanwhile and puts one added meanwhile last", async () => {
    await createTracks(["a", "b", "c", "added"]);
    await deleteDocument("tracks", "b");

    await callHandler(reorderContent, editor, {
      collectionName: "tracks",
      orderedIds: ["c", "b", "a"],
    });

    expect(await readTrackPositions()).toEqual({ c: 0, a: 1, added: 2 });
  });
});
