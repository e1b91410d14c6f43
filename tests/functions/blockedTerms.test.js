import { addBlockedTerms } from "../../functions/moderation/addBlockedTerms";
import { assertNoBlockedTerm } from "../../functions/moderation/blockedTerms";
import { removeBlockedTerm } from "../../functions/moderation/removeBlockedTerm";
import { callHandler } from "../support/callHandler";
import { readDocument, writeDocument } from "../support/database";
import { createTestUser } from "../support/testData";

let editor;

beforeEach(async () => {
  editor = await createTestUser({ role: "editor" });
});

function addTerms(termsText) {
  return callHandler(addBlockedTerms, editor, { termsText });
}

test("accepts any text before the list exists", async () => {
  await expect(assertNoBlockedTerm("Anything")).resolves.toBeUndefined();
});

test("refuses text with an added term, without disclosing the term", async () => {
  await addTerms("scam");

  await expect(assertNoBlockedTerm("What a SCAM!")).rejects.toMatchObject({
    message: "The text contains a blocked term",
    details: { reason: "blocked-term" },
  });
});

test("stores each term of a pasted list once", async () => {
  await addTerms(" Café,  Fake   ID\nscam, ");

  await addTerms("cafe; SCAM");

  expect((await readDocument("blockedTerms/current")).terms).toEqual([
    "café",
    "fake id",
    "scam",
  ]);
});

test("removes only the named term", async () => {
  await addTerms("scam, fake id");

  await callHandler(removeBlockedTerm, editor, { term: "scam" });

  expect((await readDocument("blockedTerms/current")).terms).toEqual([
    "fake id",
  ]);
});

test("refuses the 1,001st term", async () => {
  await writeDocument("blockedTerms/current", {
    terms: Array.from({ length: 1000 }, (value, index) => `term${index}`),
  });

  await expect(addTerms("scam")).rejects.toMatchObject({
    details: { reason: "too-many-blocked-terms" },
  });
});
