import { doc, setDoc } from "firebase/firestore";
import {
  createBlock,
  deleteBlock,
  subscribeToBlocks,
} from "../../lib/api/blocks";
import {
  getAllowedCallers,
  getAllowedListeners,
  getAllowedReaders,
  seedDocument,
  setUpRulesTests,
} from "../support/rulesCallers";

const BLOCK = { blockerId: "owner", blockedId: "other", blockedName: "Ben" };
const DELETED_USER_BLOCK = { ...BLOCK, blockerId: "deleted" };
const OVERSIZED_ID = "b".repeat(65);

setUpRulesTests();

test("only the blocker reads a block", async () => {
  await seedDocument("blocks/owner_other", BLOCK);

  expect(await getAllowedReaders("blocks/owner_other")).toEqual(["owner"]);
});

test("only the blocker lists their blocks", async () => {
  expect(await getAllowedListeners(subscribeToBlocks, "owner")).toEqual([
    "owner",
  ]);
});

test("only the blocker creates a block", async () => {
  expect(
    await getAllowedCallers((firebase) => createBlock(firebase, BLOCK)),
  ).toEqual(["owner"]);
});

test("only the blocker repeats a block", async () => {
  await seedDocument("blocks/owner_other", BLOCK);

  expect(
    await getAllowedCallers((firebase) => createBlock(firebase, BLOCK)),
  ).toEqual(["owner"]);
});

test("only the blocker deletes a block", async () => {
  await seedDocument("blocks/owner_other", BLOCK);

  expect(
    await getAllowedCallers((firebase) => deleteBlock(firebase, BLOCK)),
  ).toEqual(["owner"]);
});

test("only the blocker repeats a deletion", async () => {
  expect(
    await getAllowedCallers((firebase) => deleteBlock(firebase, BLOCK)),
  ).toEqual(["owner"]);
});

test("no client reads a deleted user's block", async () => {
  await seedDocument("blocks/deleted_other", DELETED_USER_BLOCK);

  expect(await getAllowedReaders("blocks/deleted_other")).toEqual([]);
});

test("no client deletes a deleted user's block", async () => {
  await seedDocument("blocks/deleted_other", DELETED_USER_BLOCK);

  expect(
    await getAllowedCallers((firebase) =>
      deleteBlock(firebase, DELETED_USER_BLOCK),
    ),
  ).toEqual([]);
});

test.each([
  ["an id that differs from its fields", "owner_editor", BLOCK],
  ["another user's id", "editor_other", BLOCK],
  ["the blocker as blockedId", "owner_owner", { ...BLOCK, blockedId: "owner" }],
  ["a malformed blockedId", "owner_a_b", { ...BLOCK, blockedId: "a_b" }],
  ["an empty blockedId", "owner_", { ...BLOCK, blockedId: "" }],
  [
    "an oversized blockedId",
    `owner_${OVERSIZED_ID}`,
    { ...BLOCK, blockedId: OVERSIZED_ID },
  ],
  ["an extra field", "owner_other", { ...BLOCK, note: "text" }],
  [
    "an oversized blockedName",
    "owner_other",
    { ...BLOCK, blockedName: "B".repeat(31) },
  ],
  [
    "a blockedName that is not text",
    "owner_other",
    { ...BLOCK, blockedName: ["Ben"] },
  ],
  ["a deleted blocker", "deleted_other", DELETED_USER_BLOCK],
])("no client creates a block with %s", async (title, blockId, fields) => {
  expect(
    await getAllowedCallers(({ firestore }) =>
      setDoc(doc(firestore, "blocks", blockId), fields),
    ),
  ).toEqual([]);
});
