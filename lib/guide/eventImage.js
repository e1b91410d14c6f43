/** Returns the event's own image, else its venue's first image, else null. */
export function getEventImageUrl(event, venue) {
  return event.imageUrl ?? venue?.imageUrls[0] ?? null;
}
