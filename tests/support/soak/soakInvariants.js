// Each function compares the server with `items`: everything that the clients queued, in each client's order.
import {
  getOtherMemberId,
  ROOM_CONVERSATION_ID,
} from "../../../functions/domain/conversationId";
import { readCollection } from "../database";
import { CACHED_MESSAGE_COUNT } from "./soakClient";

function getIds(documents) {
  return documents.map((document) => document.id);
}

function sortById(documents) {
  return documents.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}

function getMessageItems(items, conversationId) {
  return items.filter((item) => item.payload.conversationId === conversationId);
}

async function readMessages(conversationId) {
  const messages = await readCollection(
    `conversations/${conversationId}/messages`,
  );
  return messages.sort((first, second) => first.createdAt - second.createdAt);
}

export async function assertMessagesStoredOnceInOrder(items) {
  const conversationIds = new Set(
    items.map((item) => item.payload.conversationId).filter(Boolean),
  );
  for (const conversationId of conversationIds) {
    const messageItems = getMessageItems(items, conversationId);
    const messages = await readMessages(conversationId);
    expect(messages).toHaveLength(messageItems.length);
    for (const senderId of new Set(messageItems.map((item) => item.userId))) {
      const storedIds = getIds(
        messages.filter((message) => message.senderId === senderId),
      );
      expect(storedIds).toEqual(
        getIds(messageItems.filter((item) => item.userId === senderId)),
      );
    }
  }
}

export async function assertUnreadCountsExact(items) {
  for (const { id, memberIds, unreadCountByUserId } of await readCollection(
    "conversations",
  )) {
    for (const memberId of memberIds) {
      const receivedItems = getMessageItems(items, id).filter(
        (item) => item.userId === getOtherMemberId(id, memberId),
      );
      expect(unreadCountByUserId[memberId] ?? 0).toBe(receivedItems.length);
    }
  }
}

export async function assertAttendanceExact(items) {
  const lastPayloadsById = new Map(
    items
      .filter((item) => item.type === "setAttendance")
      .map(({ userId, payload }) => [`${payload.eventId}_${userId}`, payload]),
  );
  const expectedIds = [...lastPayloadsById.keys()].filter(
    (id) => lastPayloadsById.get(id).isAttending,
  );
  expect(getIds(await readCollection("attendance")).sort()).toEqual(
    expectedIds.sort(),
  );
  for (const event of await readCollection("events")) {
    expect(event.attendeeCount).toBe(
      expectedIds.filter((id) => id.startsWith(event.id)).length,
    );
  }
}

export async function assertPhotosStoredOnce(items) {
  const photos = await readCollection("photos");
  expect(getIds(photos).sort()).toEqual(
    getIds(items.filter((item) => item.type === "submitPhoto")).sort(),
  );
  for (const key of photos.flatMap((photo) => [
    photo.objectKey,
    photo.thumbnailKey,
  ])) {
    const response = await fetch(`${process.env.MEDIA_BASE_URL}/${key}`, {
      method: "HEAD",
    });
    expect(response.status).toBe(200);
  }
}

export async function assertCacheEqualsServer(client) {
  const cache = await client.readStoredCache();
  const attendance = await readCollection("attendance");
  const roomMessages = await readMessages(ROOM_CONVERSATION_ID);
  expect(sortById(cache.events)).toEqual(
    sortById(await readCollection("events")),
  );
  expect(sortById(cache.attendance)).toEqual(
    sortById(attendance.filter(({ userId }) => userId === client.userId)),
  );
  expect(sortById(cache.roomMessages)).toEqual(
    sortById(roomMessages.slice(-CACHED_MESSAGE_COUNT)),
  );
}
