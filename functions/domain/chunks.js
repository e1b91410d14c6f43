/** Splits `items` into consecutive arrays of at most `chunkSize` items. */
export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    chunks.push(items.slice(offset, offset + chunkSize));
  }
  return chunks;
}
