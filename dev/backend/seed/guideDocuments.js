import * as v from "valibot";
import { createContentSchemas } from "../../../functions/domain/contentSchemas.js";
import { DAY_MS } from "../../../functions/domain/durations.js";
import { DAYTIME_VENUES } from "./content/daytimeVenues.js";
import { NIGHTLIFE_VENUES } from "./content/nightlifeVenues.js";
import { TRACKS, VIDEOS } from "./content/playlists.js";
import { USEFUL_NUMBERS } from "./content/usefulNumbers.js";
import {
  getArtworkPath,
  getAudioPath,
  getGuideImagePath,
  getSeedMediaUrl,
  getVideoPath,
  getVideoThumbnailPath,
} from "./mediaPaths.js";
import { buildSeedId } from "./seededRandom.js";

const ANNOUNCEMENT_TEXT =
  "Free water refills all week at the Glendi desk, next to the Neon Palm.";

/** Returns the guide's documents. Throws if one fails the schema that an editor's input must pass. */
export function buildGuideDocuments({
  events,
  attendanceDocuments,
  mediaBaseUrl,
  nowMs,
}) {
  const schemas = createContentSchemas(mediaBaseUrl);
  const getUrl = (mediaPath) => getSeedMediaUrl(mediaBaseUrl, mediaPath);
  const documents = [];

  function addDocument(collectionName, fields, serverFields = {}) {
    documents.push({
      path: `${collectionName}/${fields.id ?? buildSeedId(collectionName, fields.key)}`,
      fields: {
        ...v.parse(schemas[collectionName], fields),
        ...serverFields,
        // Later than the sync cursor that a phone kept from the previous seed run.
        updatedAt: nowMs,
        deletedAt: null,
      },
    });
  }

  for (const venue of [...NIGHTLIFE_VENUES, ...DAYTIME_VENUES]) {
    addDocument("venues", {
      ...venue,
      imageUrls: venue.imageNames.map(getGuideImagePath).map(getUrl),
    });
  }
  for (const event of events) {
    addDocument(
      "events",
      {
        ...event,
        venueId: buildSeedId("venues", event.venueKey),
        imageUrl: getUrl(getGuideImagePath(event.imageName)),
      },
      {
        seriesId: event.seriesId,
        cancellationReason: event.cancellationReason,
        attendeeCount: attendanceDocuments.filter(
          ({ fields }) => fields.eventId === event.id,
        ).length,
      },
    );
  }
  for (const [position, track] of TRACKS.entries()) {
    addDocument("tracks", {
      ...track,
      position,
      audioUrl: getUrl(getAudioPath(track.key)),
      artworkUrl: getUrl(getArtworkPath(track.key)),
    });
  }
  for (const [position, video] of VIDEOS.entries()) {
    addDocument("videos", {
      ...video,
      position,
      videoUrl: getUrl(getVideoPath(video.key)),
      thumbnailUrl: getUrl(getVideoThumbnailPath(video.key)),
    });
  }
  for (const usefulNumber of USEFUL_NUMBERS) {
    addDocument("usefulNumbers", { ...usefulNumber, key: usefulNumber.label });
  }
  addDocument("announcements", {
    key: "water-refills",
    text: ANNOUNCEMENT_TEXT,
    expiresAt: nowMs + 7 * DAY_MS,
  });
  return documents;
}
