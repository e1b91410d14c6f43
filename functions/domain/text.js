// Control characters (except tab and line feed), bidirectional overrides and unpaired surrogates.
const FORBIDDEN_CHARACTERS =
  /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u200B\u202A-\u202E\u2066-\u2069\uFEFF\uD800-\uDFFF]/gu;

// Everything except white space, format characters, lone marks, Hangul fillers and the blank Braille cell.
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/**
 * Normalizes typed or pasted text, and returns "" if nothing in it is visible.
 * Unless `isMultiline`, every run of white space becomes one space.
 */
export function cleanText(text, { isMultiline = false } = {}) {
  const normalizedText = text
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(FORBIDDEN_CHARACTERS, "")
    .normalize("NFC")
    .trim();
  if (!VISIBLE_CHARACTER.test(normalizedText)) {
    return "";
  }
  return isMultiline
    ? normalizedText.replace(/\n(?:[^\S\n]*\n)+/g, "\n\n")
    : normalizedText.replace(/\s+/g, " ");
}
