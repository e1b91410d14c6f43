const ID_PATH_PATTERN = /(^id|Id|Ids\.\d+|^cursor|^targetKey)$/;
const OVERSIZED_TEXT_LENGTH = 100_000;
const OVERSIZED_ITEM_COUNT = 5000;
const SAMPLES_BY_TYPE = {
  string: "text",
  number: 7,
  boolean: true,
  array: [[]],
  object: { key: {} },
};

function getType(value) {
  return Array.isArray(value) ? "array" : typeof value;
}

function getOversizedValue(value) {
  switch (getType(value)) {
    case "string":
      return value.padEnd(OVERSIZED_TEXT_LENGTH, value.at(-1));
    case "number":
      return Number.MAX_VALUE;
    case "array":
      return Array(OVERSIZED_ITEM_COUNT).fill(value[0]);
    default:
      return undefined;
  }
}

/** Returns `[description, replacement]` pairs, each of which makes the valid `value` at `path` invalid. */
function listReplacements(path, value, isOptional) {
  const replacements = Object.entries(SAMPLES_BY_TYPE)
    .filter(([type]) => type !== getType(value))
    .map(([type, sample]) => [`of type ${type}`, sample]);
  const oversizedValue = getOversizedValue(value);
  if (oversizedValue) replacements.push(["oversized", oversizedValue]);
  if (!isOptional) replacements.push(["missing", undefined], ["null", null]);
  if (ID_PATH_PATTERN.test(path))
    replacements.push(
      ["a collection path", "a/b"],
      ["a document path", "a/b/c"],
    );
  return replacements;
}

/** Returns `[keys, value]` for every value nested in `container`. */
function listNestedValues(container, parentKeys = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const keys = [...parentKeys, key];
    return [
      [keys, value],
      ...(typeof value === "object" ? listNestedValues(value, keys) : []),
    ];
  });
}

function replaceNestedValue(container, [key, ...remainingKeys], replacement) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] =
    remainingKeys.length > 0
      ? replaceNestedValue(container[key], remainingKeys, replacement)
      : replacement;
  if (copy[key] === undefined) delete copy[key];
  return copy;
}

/** Returns `{ description, data }` for each way of making exactly one argument of the valid `data` invalid. */
export function listInvalidArguments({ data, optionalPaths }) {
  return listNestedValues(data).flatMap(([keys, value]) => {
    const path = keys.join(".");
    return listReplacements(path, value, optionalPaths.includes(path)).map(
      ([description, replacement]) => ({
        description: `${path} is ${description}`,
        data: replaceNestedValue(data, keys, replacement),
      }),
    );
  });
}
