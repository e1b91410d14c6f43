import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import {
  MAX_BLOCKED_TERM_COUNT,
  mergeTerms,
  termsTextSchema,
} from "../domain/blockedTerms.js";
import { updateBlockedTerms } from "./blockedTerms.js";

const argumentsSchema = v.object({ termsText: termsTextSchema });

export const addBlockedTerms = onCall(async (request) => {
  await requireEditor(request);
  const { termsText: addedTerms } = parseArguments(
    argumentsSchema,
    request.data,
  );
  await updateBlockedTerms((terms) => {
    const mergedTerms = mergeTerms(terms, addedTerms);
    if (mergedTerms.length > MAX_BLOCKED_TERM_COUNT) {
      throw createPermissionError(
        "too-many-blocked-terms",
        `The list would hold ${mergedTerms.length} terms; the maximum is ${MAX_BLOCKED_TERM_COUNT}`,
      );
    }
    return mergedTerms;
  });
});
