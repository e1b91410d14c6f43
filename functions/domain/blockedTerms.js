import * as v from "valibot";
import { cleanText } from "./text.js";
import { splitSearchWords } from "./textSearch.js";

/** The list is one document, so that checking a message costs one read. */
export const BLOCKED_TERMS_PATH = "blockedTerms/current";
export const MAX_BLOCKED_TERM_COUNT = 1000;

export const MAX_TERM_LENGTH = 50;
const MAX_INPUT_LENGTH = 5000;

// Normalization drops symbols, so "a$$" would match every "a", and "$hit" every "hit".
const EDGE_SYMBOL_PATTERN = /^[\p{S}@*#]|[\p{S}@*#]$/u;

/** Returns the form in which terms are compared: the normalized words of `text`, joined by spaces. */
function normalizeTerm(text) {
  return splitSearchWords(text).join(" ");
}

/** Returns whether any of `terms` occurs in `text` as a whole word, or as consecutive whole words. */
export function containsBlockedTerm(text, terms) {
  const paddedText = ` ${normalizeTerm(text)} `;
  return terms.some((term) => paddedText.includes(` ${normalizeTerm(term)} `));
}

/** Returns `terms` followed by those of `addedTerms` that differ from every earlier term. */
export function mergeTerms(terms, addedTerms) {
  const termsByNormalForm = new Map();
  for (const term of [...terms, ...addedTerms]) {
    const normalForm = normalizeTerm(term);
    if (!termsByNormalForm.has(normalForm)) {
      termsByNormalForm.set(normalForm, term);
    }
  }
  return [...termsByNormalForm.values()];
}

function splitTerms(text) {
  return text
    .split(/[,;\n]/)
    .map((term) => cleanText(term).toLowerCase())
    .filter(Boolean);
}

/** Parses text that an editor typed or pasted into an array of terms. */
export const termsTextSchema = v.pipe(
  v.string(),
  v.maxLength(
    MAX_INPUT_LENGTH,
    `Add at most ${MAX_INPUT_LENGTH} characters at a time.`,
  ),
  v.transform(splitTerms),
  v.nonEmpty("Type a word or phrase."),
  v.everyItem(
    (term) => normalizeTerm(term) !== "",
    "Each term needs a letter or a digit.",
  ),
  v.everyItem(
    (term) => !EDGE_SYMBOL_PATTERN.test(term),
    "A term can't start or end with a symbol, because only its letters and digits are matched.",
  ),
  v.everyItem(
    (term) => term.length <= MAX_TERM_LENGTH,
    `Keep each term to ${MAX_TERM_LENGTH} characters.`,
  ),
);
