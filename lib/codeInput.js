import { SIGN_IN_CODE_LENGTH } from "../functions/domain/signIn";

/**
 * Returns the code field's value after its text changed from `previousCode` to `text`. Digits that do not fit
 * after `previousCode` replace it, so that an incorrect code need not be erased before typing or pasting.
 */
export function parseCodeInput(text, previousCode) {
  const digits = text.replace(/\D/g, "");
  const isOverflow =
    digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isOverflow ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
