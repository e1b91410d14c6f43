import { getErrorReason } from "../api/errors";
import { formatCount } from "../countLabels";
import { getErrorMessage } from "../errorMessages";

const MAX_TITLE_COUNT = 5;

function formatTitles(titles) {
  const listedTitles = titles.slice(0, MAX_TITLE_COUNT).join(", ");
  return titles.length > MAX_TITLE_COUNT
    ? `${listedTitles} and others`
    : listedTitles;
}

/** Returns why deleteContent failed. For a venue with upcoming events, it names them. */
export function getDeletionErrorMessage(error) {
  const message = getErrorMessage(error);
  if (getErrorReason(error) !== "venue-has-events") {
    return message;
  }
  const { eventCount, eventTitles } = error.details;
  return `${message}\n\n${formatCount(eventCount, "event")}: ${formatTitles(eventTitles)}`;
}
