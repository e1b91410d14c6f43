import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { convertSnapshot } from "../common/documents.js";
import { createPermissionError } from "../common/errors.js";
import { getContentDocument, isLiveDocument } from "./contentDocuments.js";

export const NEW_EVENT_FIELDS = {
  status: "scheduled",
  cancellationReason: null,
  attendeeCount: 0,
  seriesId: null,
};

/** Throws unless `venueId` is null, undefined or the id of a live venue. */
export async function assertVenueExists(transaction, venueId) {
  if (
    venueId &&
    !isLiveDocument(await getContentDocument(transaction, "venues", venueId))
  ) {
    throw createPermissionError(
      "venue-not-found",
      `venueId ${venueId} is deleted or does not exist`,
    );
  }
}

/** Returns the live events of `seriesId` that start at `minStartsAt` or later. A tombstone has no `seriesId`. */
export async function listSeriesEvents(transaction, seriesId, minStartsAt = 0) {
  const snapshot = await transaction.get(
    getFirestore()
      .collection("events")
      .where("seriesId", "==", seriesId)
      .where("startsAt", ">=", Timestamp.fromMillis(minStartsAt)),
  );
  return snapshot.docs.map(convertSnapshot);
}

/** Returns `event` and, if `includesFollowing`, the later events of its series. */
export async function listEventsInScope(
  transaction,
  event,
  { includesFollowing },
) {
  return includesFollowing && event.seriesId
    ? listSeriesEvents(transaction, event.seriesId, event.startsAt)
    : [event];
}
