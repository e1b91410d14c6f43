import { callFunction } from "./callFunction";

export function saveContent(firebase, { collectionName, id, fields }) {
  return callFunction(firebase, "saveContent", { collectionName, id, fields });
}

export function deleteContent(
  firebase,
  { collectionName, id, includesFollowing = false },
) {
  return callFunction(firebase, "deleteContent", {
    collectionName,
    id,
    includesFollowing,
  });
}

export function reorderContent(firebase, { collectionName, orderedIds }) {
  return callFunction(firebase, "reorderContent", {
    collectionName,
    orderedIds,
  });
}

export function saveEventSeries(firebase, { seriesId, fields, schedule }) {
  return callFunction(firebase, "saveEventSeries", {
    seriesId,
    fields,
    schedule,
  });
}

export function updateEventSeries(firebase, { eventId, fields }) {
  return callFunction(firebase, "updateEventSeries", { eventId, fields });
}

export function setEventStatus(
  firebase,
  { eventId, status, cancellationReason = null, includesFollowing },
) {
  return callFunction(firebase, "setEventStatus", {
    eventId,
    status,
    cancellationReason,
    includesFollowing,
  });
}
