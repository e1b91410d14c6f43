import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { MAX_TERM_LENGTH } from "../domain/blockedTerms.js";
import { updateBlockedTerms } from "./blockedTerms.js";

const argumentsSchema = v.object({
  term: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TERM_LENGTH)),
});

export const removeBlockedTerm = onCall(async (request) => {
  await requireEditor(request);
  const { term } = parseArguments(argumentsSchema, request.data);
  await updateBlockedTerms((terms) =>
    terms.filter((storedTerm) => storedTerm !== term),
  );
});
