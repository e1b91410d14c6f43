import { createHash } from "node:crypto";

function hashText(text) {
  return createHash("sha256").update(text).digest();
}

/** Returns a random source whose sequence depends only on `seedText`. */
export function createSeededRandom(seedText) {
  let drawCount = 0;

  function getNumber(minimum, maximum) {
    drawCount += 1;
    const fraction =
      hashText(`${seedText}:${drawCount}`).readUInt32BE() / 2 ** 32;
    return minimum + fraction * (maximum - minimum);
  }

  function pickItem(items) {
    return items[Math.floor(getNumber(0, items.length))];
  }

  return { getNumber, pickItem };
}

/** Returns a version 4 UUID that depends only on the arguments, so that a cached document keeps its id across seed runs. */
export function buildSeedId(collectionName, key) {
  const hex = hashText(`${collectionName}/${key}`).toString("hex");
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
