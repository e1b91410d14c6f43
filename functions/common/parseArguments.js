import * as v from "valibot";
import { createArgumentError } from "./errors.js";

/** Valibot's default messages quote the received value, which can be arbitrarily long. */
const MAX_ERROR_TEXT_LENGTH = 200;

/** Returns the output of `schema` for a callable's `data`, or throws invalid-argument naming the field. */
export function parseArguments(schema, data) {
  const result = v.safeParse(schema, data ?? {}, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const fieldPath = (v.getDotPath(issue) ?? "arguments").slice(
    0,
    MAX_ERROR_TEXT_LENGTH,
  );
  const fieldMessage = issue.message.slice(0, MAX_ERROR_TEXT_LENGTH);
  throw createArgumentError(
    "invalid-argument",
    `${fieldPath}: ${fieldMessage}`,
    { fieldPath, fieldMessage },
  );
}
