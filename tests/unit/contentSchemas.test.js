import * as v from "valibot";
import {
  createContentSchemas,
  createUrlSchema,
} from "../../functions/domain/contentSchemas";

const MEDIA_BASE_URL = "http://media.test/glendi";
const schemas = createContentSchemas(MEDIA_BASE_URL);
const urlSchema = createUrlSchema(MEDIA_BASE_URL);

const VALID_FIELDS = {
  events: { title: "Foam party", startsAt: 1_000, endsAt: 2_000 },
  venues: { name: "Arkoudilas", category: "beach", lat: 39.37, lon: 20.1 },
  tracks: {
    title: "Meltemi",
    artist: "Nefeli",
    audioUrl: "https://example.com/a.mp3",
    durationSec: 180,
  },
  videos: {
    title: "Opening",
    videoUrl: "https://example.com/a.mp4",
    thumbnailUrl: "https://example.com/a.jpg",
  },
  usefulNumbers: {
    label: "Taxi",
    group: "transport",
    phone: "+30 26620 00000",
  },
  announcements: {
    text: "High winds today",
    expiresAt: Date.parse("2099-07-10T03:00Z"),
  },
};

describe("createUrlSchema", () => {
  test.each([
    [
      "https://example.com/tickets?night=1",
      "https://example.com/tickets?night=1",
    ],
    [" Https://example.com \n", "https://example.com"],
    [
      "http://media.test/glendi/media/a.jpg",
      "http://media.test/glendi/media/a.jpg",
    ],
  ])("accepts %j", (text, expectedUrl) => {
    expect(v.parse(urlSchema, text)).toBe(expectedUrl);
  });

  test.each([
    "http://example.com/a.mp3",
    "www.example.com",
    "javascript:alert(1)",
    "file:///a.mp3",
    "https://",
    "https://example.com@other.example",
    "https://example.com/a b.mp3",
    "http://media.test/glendi-other/a.jpg",
  ])("refuses %j", (text) => {
    expect(v.is(urlSchema, text)).toBe(false);
  });
});

describe("createContentSchemas", () => {
  test("stores blank optional fields as null and drops the fields that the server owns", () => {
    const fields = v.parse(schemas.events, {
      ...VALID_FIELDS.events,
      title: "  Foam   party ",
      priceText: " ",
      bookingUrl: "",
      attendeeCount: 500,
      seriesId: "other",
    });

    expect(fields).toStrictEqual({
      title: "Foam party",
      venueId: null,
      description: "",
      imageUrl: null,
      priceText: null,
      bookingUrl: null,
      startsAt: 1_000,
      endsAt: 2_000,
    });
  });

  test.each(Object.keys(VALID_FIELDS))(
    "accepts its own output for %s, which the form sends",
    (collectionName) => {
      const fields = v.parse(
        schemas[collectionName],
        VALID_FIELDS[collectionName],
      );

      expect(v.parse(schemas[collectionName], fields)).toStrictEqual(fields);
    },
  );

  test.each([
    ["events", "title", " ", "Fill this in."],
    ["events", "title", "x".repeat(81), "Use at most 80 characters."],
    ["events", "endsAt", 1_000, "The event must end after it starts."],
    ["events", "endsAt", 15 * 86_400_000, "An event can last at most 14 days."],
    ["venues", "category", "casino", "Pick a category."],
    [
      "venues",
      "phone",
      "ask at the bar",
      "Enter one phone number, such as +30 26620 00000.",
    ],
    [
      "venues",
      "imageUrls",
      Array(9).fill("https://example.com/a.jpg"),
      "Use at most 8 photos.",
    ],
    [
      "tracks",
      "audioUrl",
      "http://example.com/a.mp3",
      "Enter a full address that starts with https://",
    ],
    ["videos", "thumbnailUrl", "", "Add a thumbnail."],
    ["usefulNumbers", "group", null, "Pick a group."],
    ["announcements", "text", "x".repeat(201), "Use at most 200 characters."],
    ["announcements", "expiresAt", 1_000, "Pick a time that is still to come."],
  ])(
    "refuses an invalid %s.%s (case %#)",
    (collectionName, fieldName, value, expectedMessage) => {
      const { issues } = v.safeParse(schemas[collectionName], {
        ...VALID_FIELDS[collectionName],
        [fieldName]: value,
      });

      expect(v.flatten(issues).nested).toEqual({
        [fieldName]: [expectedMessage],
      });
    },
  );
});
