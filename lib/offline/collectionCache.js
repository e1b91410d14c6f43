import { reportError } from "../reportError";
import { buildPublicCacheKey } from "./storageKeys";
import { readStoredValues, serializeValue } from "./storedValues";

// Android cannot read a value over 2 MB, and one changed document should not rewrite the collection.
const BUCKET_COUNT = 32;
const BUCKET_INDEXES = Array.from(
  { length: BUCKET_COUNT },
  (_, index) => index,
);

function getBucketIndex(documentId) {
  let hash = 0;
  for (let index = 0; index < documentId.length; index += 1) {
    hash = (hash * 131 + documentId.charCodeAt(index)) % 65_521;
  }
  return hash % BUCKET_COUNT;
}

/** Stores one collection's documents in buckets by id, with the sync's `metadata` beside them. */
export function createCollectionCache(storage, collectionName) {
  const metadataKey = buildPublicCacheKey(`${collectionName}/metadata`);
  const bucketKeys = BUCKET_INDEXES.map((index) =>
    buildPublicCacheKey(`${collectionName}/${index}`),
  );
  // An index stays here until its write succeeds, so the stored cursor never passes unwritten data.
  const dirtyBucketIndexes = new Set();
  let lastWrite = Promise.resolve();

  /** Returns `{ documents, metadata }`, or null if any part is absent or unreadable. */
  async function readCollection() {
    const [metadata, ...buckets] = await readStoredValues(storage, [
      metadataKey,
      ...bucketKeys,
    ]);
    return metadata && buckets.every(Array.isArray)
      ? { documents: buckets.flat(), metadata }
      : null;
  }

  async function writeBuckets(bucketIndexes, documents, metadata) {
    bucketIndexes.forEach((index) => dirtyBucketIndexes.add(index));
    if (dirtyBucketIndexes.size > 0) {
      const bucketsByIndex = new Map(
        [...dirtyBucketIndexes].map((index) => [index, []]),
      );
      for (const document of documents) {
        bucketsByIndex.get(getBucketIndex(document.id))?.push(document);
      }
      await storage.multiSet(
        [...bucketsByIndex].map(([index, bucket]) => [
          bucketKeys[index],
          serializeValue(bucket),
        ]),
      );
      dirtyBucketIndexes.clear();
    }
    await storage.setItem(metadataKey, serializeValue(metadata));
  }

  function queueWrite(bucketIndexes, documents, metadata) {
    lastWrite = lastWrite
      .then(() => writeBuckets(bucketIndexes, documents, metadata))
      .catch(reportError);
    return lastWrite;
  }

  return {
    readCollection,
    writeCollection: (documents, metadata) =>
      queueWrite(BUCKET_INDEXES, documents, metadata),
    writeChanges: (changedIds, documents, metadata) =>
      queueWrite(changedIds.map(getBucketIndex), documents, metadata),
  };
}
