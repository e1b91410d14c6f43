const MAX_BADGE_COUNT = 99;

/** Returns "1 event" or "22 events". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${count === 1 ? noun : `${noun}s`}`;
}

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
