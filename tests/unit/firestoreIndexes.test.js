// The emulator serves any query, but production refuses one that has no index.
import indexConfig from "../../firestore.indexes.json";
import {
  findQueries,
  getRequiredCompositeIndex,
} from "../support/queryAnalysis";
import { readSourceFiles } from "../support/sourceFiles";

// A query's collection often comes from a helper, so it is listed here for each file that needs a composite index.
const COLLECTION_NAMES_BY_FILE = {
  "functions/chat/markConversationRead.js": "messages",
  "functions/content/deleteContent.js": "events",
  "functions/content/eventDocuments.js": "events",
  "functions/events/listAttendees.js": "attendance",
  "functions/notifications/sendDeferredReportPush.js": "reports",
  "lib/api/conversations.js": "conversations",
  "lib/api/moderation.js": "reports",
  "lib/api/photos.js": "photos",
};

const queries = ["functions", "lib/api", "scripts"]
  .flatMap(readSourceFiles)
  .flatMap(({ filePath, source }) =>
    findQueries(source).map((clauses) => ({ filePath, clauses })),
  );

function listRequiredIndexes() {
  return queries.flatMap(({ filePath, clauses }) => {
    const index = getRequiredCompositeIndex(clauses);
    return index
      ? [`${COLLECTION_NAMES_BY_FILE[filePath] ?? filePath}: ${index}`]
      : [];
  });
}

function formatDeclaredIndex({ collectionGroup, fields }) {
  const fieldTexts = fields.map(
    ({ fieldPath, order, arrayConfig }) =>
      `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup}: ${fieldTexts.join(", ")}`;
}

function formatFieldOverride({ collectionGroup, fieldPath }) {
  return `${collectionGroup}.${fieldPath}`;
}

test.each([
  ['query(c, where("a", "==", 1))', null],
  ['c.where("a", "==", 1).where("b", "in", ids)', null],
  ['query(c, where("a", ">", 1), orderBy("a", "desc"))', null],
  [
    'c.where("b", ">", 1).limit(1).where("a", "==", 1)',
    "a ASCENDING, b ASCENDING",
  ],
  [
    '[where("a", "array-contains", 1), orderBy("b", "desc")]',
    "a CONTAINS, b DESCENDING",
  ],
  ['c.orderBy("a").orderBy("b")', "a ASCENDING, b ASCENDING"],
])("the query %s needs the composite index %s", (source, expectedIndex) => {
  expect(findQueries(source).map(getRequiredCompositeIndex)).toEqual([
    expectedIndex,
  ]);
});

test("declares exactly the composite indexes that the app's and the functions' queries need", () => {
  const declaredIndexes = indexConfig.indexes.map(formatDeclaredIndex);

  expect(new Set(declaredIndexes)).toEqual(new Set(listRequiredIndexes()));
});

test("declares a collection-group index for each field of a collection-group query", () => {
  const queriedFields = queries
    .filter(({ clauses }) => clauses[0].name === "collectionGroup")
    .flatMap(({ clauses: [group, ...filters] }) =>
      filters.map(({ field }) => `${group.field}.${field}`),
    );
  const declaredFields = indexConfig.fieldOverrides
    .filter(({ indexes }) =>
      indexes.some(({ queryScope }) => queryScope === "COLLECTION_GROUP"),
    )
    .map(formatFieldOverride);

  expect(new Set(declaredFields)).toEqual(new Set(queriedFields));
});

test("exempts no queried field from indexing", () => {
  const queriedFields = queries.flatMap(({ clauses }) =>
    clauses.map(({ field }) => field),
  );
  const exemptFields = indexConfig.fieldOverrides.filter(
    ({ indexes }) => indexes.length === 0,
  );

  expect(
    exemptFields.filter(({ fieldPath }) => queriedFields.includes(fieldPath)),
  ).toEqual([]);
});

test("declares a TTL policy for each collection of expiring documents", () => {
  expect(
    indexConfig.fieldOverrides
      .filter(({ ttl }) => ttl)
      .map(formatFieldOverride),
  ).toEqual([
    "pushDeliveries.expiresAt",
    "rateLimits.expiresAt",
    "signInChallenges.expiresAt",
    "suspensions.suspendedUntil",
  ]);
});
