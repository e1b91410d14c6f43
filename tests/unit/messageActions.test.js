import { listMessageActions } from "../../lib/chat/messageActions";

const ROOM_MESSAGE = {
  conversationId: "resort",
  senderId: "ben",
  senderDisplayName: "Ben",
  senderRole: "holidaymaker",
  hidden: false,
};

function listActionNames(overrides, { isEditor }) {
  const actions = listMessageActions(
    { ...ROOM_MESSAGE, ...overrides },
    { userId: "ana", isEditor },
  );
  return actions.map((action) => action.value);
}

test.each([
  ["another user's message", {}, ["report", "block"]],
  ["their own message", { senderId: "ana" }, []],
  ["a hidden message", { hidden: true }, ["block"]],
  ["a deleted user's message", { senderDisplayName: null }, ["report"]],
])("lists a holidaymaker's actions on %s", (_, overrides, expectedNames) => {
  expect(listActionNames(overrides, { isEditor: false })).toEqual(
    expectedNames,
  );
});

test.each([
  ["a room message", {}, ["report", "block", "remove", "suspend"]],
  ["a direct message", { conversationId: "ana_ben" }, ["report", "block"]],
  ["their own room message", { senderId: "ana" }, ["remove"]],
  [
    "their own pending message",
    { senderId: "ana", outboxStatus: "queued" },
    [],
  ],
  [
    "another editor's message",
    { senderRole: "editor" },
    ["report", "block", "remove"],
  ],
  ["a hidden message", { hidden: true }, ["block", "suspend"]],
])("lists an editor's actions on %s", (_, overrides, expectedNames) => {
  expect(listActionNames(overrides, { isEditor: true })).toEqual(expectedNames);
});
