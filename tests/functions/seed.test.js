import { readdirSync } from "node:fs";
import * as fc from "fast-check";
import { getAuth } from "firebase-admin/auth";
import { buildSeed } from "../../dev/backend/seed/buildSeed";
import { buildEventSchedule } from "../../dev/backend/seed/eventSchedule";
import { seedDatabase } from "../../dev/backend/seed/seedDatabase";
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations";
import { RESORT } from "../../functions/domain/resort";
import { getNightDate } from "../../functions/domain/resortTime";
import { readDocument } from "../support/database";

const SEED_OPTIONS = {
  mediaBaseUrl: "http://127.0.0.1:9000/glendi",
  nowMs: Date.parse("2027-07-09T12:00:00Z"),
};

function listSeedDocuments(collectionName) {
  return buildSeed(SEED_OPTIONS)
    .documents.filter(({ path }) => path.startsWith(`${collectionName}/`))
    .map(({ fields }) => fields);
}

test("gives the editor's test login an Auth user and the editor role", async () => {
  await seedDatabase(SEED_OPTIONS);

  const { uid } = await getAuth().getUserByEmail("editor@example.com");
  expect(await readDocument(`users/${uid}`)).toMatchObject({
    displayName: "Eleni Vlachou",
    role: "editor",
  });
});

test("has 30 venues inside the resort's map bounds", () => {
  const { south, north, west, east } = RESORT.bounds;

  const venuesInBounds = listSeedDocuments("venues").filter(
    ({ lat, lon }) => lat > south && lat < north && lon > west && lon < east,
  );

  expect(venuesInBounds).toHaveLength(30);
});

test("has events from last night until ten weeks from now", () => {
  const nightDates = listSeedDocuments("events")
    .map((event) => getNightDate(event.startsAt))
    .sort();

  expect([nightDates[0], nightDates.at(-1)]).toEqual([
    "2027-07-08",
    "2027-09-16",
  ]);
});

test("has an event in progress during at least 160 of a week's 168 hours", () => {
  const events = listSeedDocuments("events");
  const hourInstants = Array.from(
    { length: 168 },
    (_, hourIndex) => SEED_OPTIONS.nowMs + hourIndex * HOUR_MS,
  );

  const coveredInstants = hourInstants.filter((instant) =>
    events.some(
      ({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt,
    ),
  );

  expect(coveredInstants.length).toBeGreaterThanOrEqual(160);
});

test("cancels exactly one event of the coming week, on any date", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) }),
      (nowMs) => {
        const cancelledEvents = buildEventSchedule(nowMs).filter(
          ({ status, startsAt }) =>
            status === "cancelled" &&
            startsAt > nowMs &&
            startsAt < nowMs + 7 * DAY_MS,
        );
        expect(cancelledEvents).toHaveLength(1);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test("has as many attendance documents as the events' counts add up to", () => {
  const totalAttendeeCount = listSeedDocuments("events").reduce(
    (sum, event) => sum + event.attendeeCount,
    0,
  );

  expect(listSeedDocuments("attendance")).toHaveLength(totalAttendeeCount);
});

test("refers to exactly the files in dev/media", () => {
  const referencedPaths = JSON.stringify(buildSeed(SEED_OPTIONS)).match(
    /(?<=media\/seed\/)[^"]+/g,
  );

  const filePaths = readdirSync("dev/media", { recursive: true }).filter(
    (filePath) => /\w\.\w+$/.test(filePath),
  );

  expect(new Set(referencedPaths)).toEqual(new Set(filePaths));
});
