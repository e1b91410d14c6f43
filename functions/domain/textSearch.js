const COMBINING_OR_FORMAT_PATTERN = /[\p{M}\p{Cf}]/gu;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const APOSTROPHE_PATTERN = /['’]/g;

/** Lower-cases `text`, removes accents and zero-width characters, and maps Greek final sigma to sigma. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_OR_FORMAT_PATTERN, "")
    .replaceAll("ς", "σ");
}

/** Returns the normalized runs of letters and digits in `text`. */
export function splitSearchWords(text) {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Prepares `text` for `includesEveryWord`. Apostrophes are removed, so that "nikos" matches "Niko's". */
export function buildSearchableText(text) {
  return normalizeSearchText(text).replace(APOSTROPHE_PATTERN, "");
}

export function includesEveryWord(searchableText, queryWords) {
  return queryWords.every((word) => searchableText.includes(word));
}

/** True if every word of `query` is a substring of `text`, in any order. A `query` with no words matches any `text`. */
export function matchesSearchQuery(text, query) {
  return includesEveryWord(buildSearchableText(text), splitSearchWords(query));
}
