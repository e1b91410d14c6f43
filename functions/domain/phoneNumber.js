import * as v from "valibot";
import { createTextSchema } from "./fieldSchemas.js";

export const MAX_PHONE_LENGTH = 30;

const PHONE_MESSAGE = "Enter one phone number, such as +30 26620 00000.";

// Spaces, dots, brackets, dashes, and the direction marks that contact apps put around a copied number.
const SEPARATORS = /[\s.()\p{Pd}\p{Cf}]/gu;

/** Returns `phone` without separators. In "+44 (0)20 …" the bracketed trunk prefix is not dialled. */
function removeSeparators(phone) {
  const dialledText = phone.includes("+") ? phone.replace("(0)", "") : phone;
  return dialledText.replace(SEPARATORS, "");
}

export const phoneSchema = v.pipe(
  createTextSchema({
    maxLength: MAX_PHONE_LENGTH,
    minLengthMessage: PHONE_MESSAGE,
  }),
  v.check(
    (phone) => /^\+?\d{3,15}$/.test(removeSeparators(phone)),
    PHONE_MESSAGE,
  ),
);

export function buildDialUrl(phone) {
  return `tel:${removeSeparators(phone)}`;
}
