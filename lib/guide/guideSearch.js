import {
  buildSearchableText,
  includesEveryWord,
  splitSearchWords,
} from "../../functions/domain/textSearch";

// Keyed by document identity: a changed document is a new object, so only its text is normalized again.
const eventTextCache = new WeakMap();
const venueTextCache = new WeakMap();

function getEventText(event, venueName = "") {
  let cacheEntry = eventTextCache.get(event);
  if (cacheEntry?.venueName !== venueName) {
    cacheEntry = {
      venueName,
      text: buildSearchableText(
        `${event.title} ${venueName} ${event.description}`,
      ),
    };
    eventTextCache.set(event, cacheEntry);
  }
  return cacheEntry.text;
}

function getVenueText(venue) {
  if (!venueTextCache.has(venue)) {
    venueTextCache.set(
      venue,
      buildSearchableText(`${venue.name} ${venue.description}`),
    );
  }
  return venueTextCache.get(venue);
}

function filterDocuments(documents, query, getText) {
  const queryWords = splitSearchWords(query);
  if (queryWords.length === 0) {
    return documents;
  }
  return documents.filter((document) =>
    includesEveryWord(getText(document), queryWords),
  );
}

/** Returns the events whose title, venue name and description together contain every word of `query`. */
export function searchEvents(events, venuesById, query) {
  return filterDocuments(events, query, (event) =>
    getEventText(event, venuesById.get(event.venueId)?.name),
  );
}

/** Returns the venues whose name and description together contain every word of `query`. */
export function searchVenues(venues, query) {
  return filterDocuments(venues, query, getVenueText);
}
