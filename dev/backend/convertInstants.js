import { Timestamp } from "firebase-admin/firestore";

const INSTANT_FIELD_PATTERN = /(At|Until)$/;

/** Returns `fields` with each number in a field named `…At` or `…Until` as a Firestore timestamp. */
export function convertInstants(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => {
      const isInstant =
        INSTANT_FIELD_PATTERN.test(name) && typeof value === "number";
      return [name, isInstant ? Timestamp.fromMillis(value) : value];
    }),
  );
}
