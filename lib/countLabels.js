/** Returns "1 event" or "22 events". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${count === 1 ? noun : `${noun}s`}`;
}
