// The fields that an editor enters, shared by the forms and the callables. Messages are shown to users.
import * as v from "valibot";
import { DAY_MS } from "./durations.js";
import { createTextSchema, epochMsSchema, idSchema } from "./fieldSchemas.js";
import { phoneSchema } from "./phoneNumber.js";
import { cleanText } from "./text.js";

export const CONTENT_COLLECTION_NAMES = [
  "events",
  "venues",
  "usefulNumbers",
  "announcements",
  "tracks",
  "videos",
];
export const ORDERED_COLLECTION_NAMES = ["tracks", "videos"];
const VENUE_CATEGORIES = ["bar", "club", "pub", "excursion", "beach", "other"];
const USEFUL_NUMBER_GROUPS = ["emergency", "medical", "transport", "other"];

export const MAX_LENGTH = {
  title: 80,
  description: 2000,
  priceText: 60,
  cancellationReason: 140,
  hours: 200,
  note: 140,
  announcementText: 200,
  url: 1000,
};
export const MAX_VENUE_IMAGE_COUNT = 8;
const MAX_EVENT_DAY_COUNT = 14;
const MAX_TRACK_DURATION_SECONDS = 24 * 60 * 60;

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@\\.]+(\.[^\s/?#@\\.]+)+([/?#]|$)/;

/** Returns a schema that gives null for a missing or blank value, and applies `schema` to any other. */
function createOptionalSchema(schema) {
  return v.pipe(
    v.nullish(v.string(), ""),
    v.transform((text) => (cleanText(text) === "" ? null : text)),
    v.nullable(schema),
  );
}

function createOptionalTextSchema(options) {
  return createOptionalSchema(createTextSchema(options));
}

export function createUrlSchema(mediaBaseUrl) {
  return v.pipe(
    createTextSchema({ maxLength: MAX_LENGTH.url }),
    // Phone keyboards capitalize the first letter.
    v.transform((url) => url.replace(/^https:/i, "https:")),
    v.check(
      (url) =>
        HTTPS_URL_PATTERN.test(url) || url.startsWith(`${mediaBaseUrl}/`),
      "Enter a full address that starts with https://",
    ),
    v.excludes(" ", "An address can't contain spaces."),
  );
}

const titleSchema = createTextSchema({ maxLength: MAX_LENGTH.title });
const descriptionSchema = v.nullish(
  createTextSchema({
    minLength: 0,
    maxLength: MAX_LENGTH.description,
    isMultiline: true,
  }),
  "",
);
const positionSchema = v.exactOptional(
  v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
);

export const eventStatusSchema = v.picklist(["scheduled", "cancelled"]);
export const cancellationReasonSchema = createOptionalTextSchema({
  maxLength: MAX_LENGTH.cancellationReason,
});

/** Returns the entries of an event that are independent of its date, which a series shares. */
export function createEventDetailEntries(mediaBaseUrl) {
  const optionalUrlSchema = createOptionalSchema(createUrlSchema(mediaBaseUrl));
  return {
    title: titleSchema,
    venueId: v.nullish(idSchema, null),
    description: descriptionSchema,
    imageUrl: optionalUrlSchema,
    priceText: createOptionalTextSchema({ maxLength: MAX_LENGTH.priceText }),
    bookingUrl: optionalUrlSchema,
  };
}

function createEventSchema(mediaBaseUrl) {
  return v.pipe(
    v.object({
      ...createEventDetailEntries(mediaBaseUrl),
      startsAt: epochMsSchema,
      endsAt: epochMsSchema,
      status: v.exactOptional(eventStatusSchema),
    }),
    v.forward(
      v.check(
        ({ startsAt, endsAt }) => endsAt > startsAt,
        "The event must end after it starts.",
      ),
      ["endsAt"],
    ),
    v.forward(
      v.check(
        ({ startsAt, endsAt }) =>
          endsAt - startsAt <= MAX_EVENT_DAY_COUNT * DAY_MS,
        `An event can last at most ${MAX_EVENT_DAY_COUNT} days.`,
      ),
      ["endsAt"],
    ),
  );
}

/**
 * Returns the schema of each content collection, by collection name. An address must be https or
 * start with `mediaBaseUrl`. An omitted `status` or `position` stays omitted, so a save leaves it as it is.
 */
export function createContentSchemas(mediaBaseUrl) {
  const urlSchema = createUrlSchema(mediaBaseUrl);
  return {
    events: createEventSchema(mediaBaseUrl),
    venues: v.object({
      name: titleSchema,
      category: v.picklist(VENUE_CATEGORIES, "Pick a category."),
      description: descriptionSchema,
      lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
      lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
      phone: createOptionalSchema(phoneSchema),
      hours: createOptionalTextSchema({
        maxLength: MAX_LENGTH.hours,
        isMultiline: true,
      }),
      imageUrls: v.nullish(
        v.pipe(
          v.array(urlSchema),
          v.maxLength(
            MAX_VENUE_IMAGE_COUNT,
            `Use at most ${MAX_VENUE_IMAGE_COUNT} photos.`,
          ),
        ),
        [],
      ),
      featured: v.nullish(v.boolean(), false),
    }),
    tracks: v.object({
      title: titleSchema,
      artist: titleSchema,
      audioUrl: urlSchema,
      artworkUrl: createOptionalSchema(urlSchema),
      durationSec: v.pipe(
        v.number(),
        v.integer(),
        v.minValue(1),
        v.maxValue(
          MAX_TRACK_DURATION_SECONDS,
          "A track can last at most 24 hours.",
        ),
      ),
      position: positionSchema,
    }),
    videos: v.object({
      title: titleSchema,
      videoUrl: urlSchema,
      thumbnailUrl: v.pipe(
        v.string(),
        v.nonEmpty("Add a thumbnail."),
        urlSchema,
      ),
      position: positionSchema,
    }),
    usefulNumbers: v.object({
      label: titleSchema,
      group: v.picklist(USEFUL_NUMBER_GROUPS, "Pick a group."),
      phone: phoneSchema,
      note: createOptionalTextSchema({ maxLength: MAX_LENGTH.note }),
    }),
    announcements: v.object({
      text: createTextSchema({ maxLength: MAX_LENGTH.announcementText }),
      expiresAt: v.pipe(
        epochMsSchema,
        v.check(
          (expiresAt) => expiresAt > Date.now(),
          "Pick a time that is still to come.",
        ),
      ),
    }),
  };
}
