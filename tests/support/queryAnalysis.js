import { traverse } from "@babel/core";
import { parseSource } from "./sourceFiles";

const CLAUSE_NAMES = ["where", "orderBy", "collectionGroup"];
const EQUALITY_INDEX_MODES = {
  "==": "ASCENDING",
  in: "ASCENDING",
  "array-contains": "CONTAINS",
  "array-contains-any": "CONTAINS",
};

/** Returns the node that holds all of a query's clauses: a method chain, an argument list or an array. */
function getQueryNode(clausePath) {
  if (clausePath.get("callee").isIdentifier()) return clausePath.parent;
  let chainPath = clausePath;
  while (chainPath.key === "object" || chainPath.key === "callee") {
    chainPath = chainPath.parentPath;
  }
  return chainPath.node;
}

/** Returns each Firestore query in `source` as an array of `{ name, field, option }` clauses, in source order. */
export function findQueries(source) {
  const clausesByQueryNode = new Map();
  traverse(parseSource(source), {
    CallExpression: {
      exit(callPath) {
        const { callee, arguments: callArguments } = callPath.node;
        const name = callee.name ?? callee.property?.name;
        if (!CLAUSE_NAMES.includes(name)) return;
        const queryNode = getQueryNode(callPath);
        const [field, option] = callArguments.map(
          (argument) => argument.value ?? "<variable>",
        );
        clausesByQueryNode.set(queryNode, [
          ...(clausesByQueryNode.get(queryNode) ?? []),
          { name, field, option },
        ]);
      },
    },
  });
  return [...clausesByQueryNode.values()];
}

/**
 * Returns the composite index that `clauses` need, as "field MODE, field MODE". Returns null for a query on
 * one field or with only equality filters, which Firestore serves from its automatic indexes.
 */
export function getRequiredCompositeIndex(clauses) {
  const filters = clauses.filter(({ name }) => name === "where");
  const equalityFilters = filters.filter(
    ({ option }) => option in EQUALITY_INDEX_MODES,
  );
  const rangeFilters = filters.filter(
    ({ option }) => !(option in EQUALITY_INDEX_MODES),
  );
  const sortClauses = [
    ...clauses.filter(({ name }) => name === "orderBy"),
    ...rangeFilters,
  ];

  const modesByField = new Map(
    equalityFilters.map(({ field, option }) => [
      field,
      EQUALITY_INDEX_MODES[option],
    ]),
  );
  for (const { field, option } of sortClauses) {
    if (!modesByField.has(field))
      modesByField.set(field, option === "desc" ? "DESCENDING" : "ASCENDING");
  }
  if (sortClauses.length === 0 || modesByField.size < 2) return null;
  return [...modesByField]
    .map(([field, mode]) => `${field} ${mode}`)
    .join(", ");
}
