import {
  collection,
  collectionGroup,
  getDocs,
  query,
  where,
} from "firebase/firestore";
import { CONTENT_COLLECTION_NAMES } from "../../functions/domain/contentSchemas";
import { subscribeToAttendance } from "../../lib/api/attendance";
import {
  subscribeToConversation,
  subscribeToInbox,
} from "../../lib/api/conversations";
import { fetchForecast } from "../../lib/api/forecast";
import { subscribeToGuideCollection } from "../../lib/api/guideContent";
import { subscribeToMessages } from "../../lib/api/messages";
import {
  subscribeToBlockedTerms,
  subscribeToOpenReports,
  subscribeToSuspensions,
} from "../../lib/api/moderation";
import {
  subscribeToApprovedPhotos,
  subscribeToOwnPhotos,
  subscribeToPendingPhotos,
} from "../../lib/api/photos";
import {
  ALL_CALLERS,
  getAllowedCallers,
  getAllowedListeners,
  getAllowedReaders,
  getAllowedWriters,
  seedDocument,
  setUpRulesTests,
} from "../support/rulesCallers";

const SIGNED_IN_CALLERS = ["owner", "other", "editor"];

setUpRulesTests();

describe.each([
  ...[...CONTENT_COLLECTION_NAMES, "forecast"].map((name) => [
    `${name}/first`,
    { title: "Title" },
    ALL_CALLERS,
  ]),
  ["events/first/notes/first", { title: "Title" }, []],
  ["attendance/event_owner", { userId: "owner", eventId: "event" }, ["owner"]],
  ["conversations/friend_owner", { memberIds: ["friend", "owner"] }, ["owner"]],
  ["conversations/friend_owner2", { memberIds: ["friend", "owner2"] }, []],
  [
    "conversations/friend_owner/messages/first",
    { senderId: "owner" },
    ["owner"],
  ],
  [
    "conversations/resort/messages/first",
    { senderId: "owner" },
    SIGNED_IN_CALLERS,
  ],
  ["photos/approved", { ownerId: "owner", status: "approved" }, ALL_CALLERS],
  [
    "photos/pending",
    { ownerId: "owner", status: "pending" },
    ["owner", "editor"],
  ],
  ["photos/rejected", { ownerId: "owner", status: "rejected" }, ["owner"]],
  ["reports/first", { reporterId: "owner", senderId: "other" }, ["editor"]],
  ["suspensions/first", { userId: "owner" }, ["editor"]],
  ["blockedTerms/current", { terms: [] }, ["editor"]],
  ["signInChallenges/owner", { userId: "owner" }, []],
  ["rateLimits/owner", { userId: "owner" }, []],
  ["accountDeletions/owner", { userId: "owner" }, []],
  ["pushDeliveries/owner", { userId: "owner" }, []],
  // What a deleted account leaves behind until it is purged.
  ["attendance/event_deleted", { userId: "deleted" }, []],
  ["conversations/deleted_friend", { memberIds: ["deleted", "friend"] }, []],
  ["conversations/deleted_friend/messages/first", { senderId: "deleted" }, []],
  ["photos/orphaned", { ownerId: "deleted", status: "rejected" }, []],
])("%s", (path, fields, expectedReaders) => {
  test(`is read by [${expectedReaders}]`, async () => {
    await seedDocument(path, fields);

    expect(await getAllowedReaders(path)).toEqual(expectedReaders);
  });

  test("is written by no client", async () => {
    expect(await getAllowedWriters(path, fields)).toEqual([]);
  });
});

describe("the app's queries", () => {
  test.each(CONTENT_COLLECTION_NAMES)(
    "anyone syncs %s",
    async (collectionName) => {
      expect(
        await getAllowedListeners(subscribeToGuideCollection, {
          collectionName,
          updatedSinceMs: 0,
        }),
      ).toEqual(ALL_CALLERS);
    },
  );

  test("anyone fetches the forecast", async () => {
    expect(await getAllowedCallers(fetchForecast)).toEqual(ALL_CALLERS);
  });

  test.each([
    ["attendance", ["owner"], subscribeToAttendance, ["owner"]],
    [
      "an inbox",
      ["owner"],
      subscribeToInbox,
      [{ userId: "owner", limitCount: 10 }],
    ],
    [
      "a deleted user's inbox",
      [],
      subscribeToInbox,
      [{ userId: "deleted", limitCount: 10 }],
    ],
    [
      "an absent conversation",
      ["owner", "other"],
      subscribeToConversation,
      ["other_owner"],
    ],
    [
      "direct messages",
      ["owner", "other"],
      subscribeToMessages,
      [{ conversationId: "other_owner", limitCount: 10 }],
    ],
    [
      "room messages",
      SIGNED_IN_CALLERS,
      subscribeToMessages,
      [{ conversationId: "resort", limitCount: 10 }],
    ],
    [
      "approved photos",
      ALL_CALLERS,
      subscribeToApprovedPhotos,
      [{ limitCount: 10 }],
    ],
    [
      "own photos",
      ["owner"],
      subscribeToOwnPhotos,
      [{ userId: "owner", limitCount: 10 }],
    ],
    ["pending photos", ["editor"], subscribeToPendingPhotos, []],
    ["open reports", ["editor"], subscribeToOpenReports, []],
    ["suspensions", ["editor"], subscribeToSuspensions, []],
    ["blocked terms", ["editor"], subscribeToBlockedTerms, []],
  ])(
    "the listener for %s is open to %j",
    async (title, expectedCallers, subscribe, queryArguments) => {
      expect(await getAllowedListeners(subscribe, ...queryArguments)).toEqual(
        expectedCallers,
      );
    },
  );
});

describe("wider queries", () => {
  test.each(["users", "attendance", "blocks", "conversations", "photos"])(
    "no client lists all of %s",
    async (name) => {
      expect(
        await getAllowedCallers(({ firestore }) =>
          getDocs(collection(firestore, name)),
        ),
      ).toEqual([]);
    },
  );

  test.each([
    ["attendance", "eventId", "event"],
    ["blocks", "blockedId", "other"],
    ["photos", "status", "rejected"],
  ])("no client lists %s where %s is %s", async (name, fieldName, value) => {
    const callers = await getAllowedCallers(({ firestore }) =>
      getDocs(
        query(collection(firestore, name), where(fieldName, "==", value)),
      ),
    );

    expect(callers).toEqual([]);
  });

  test("no client lists messages across conversations", async () => {
    expect(
      await getAllowedCallers(({ firestore }) =>
        getDocs(collectionGroup(firestore, "messages")),
      ),
    ).toEqual([]);
  });

  test.each([
    "attendance/event_friend",
    "blocks/friend_owner",
    "photos/absent",
    "users/friend",
  ])("the absent document %s is refused like an existing one", async (path) => {
    expect(await getAllowedReaders(path)).toEqual([]);
  });
});
