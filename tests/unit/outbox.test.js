import { randomUUID } from "node:crypto";
import {
  createConnectionError,
  createRefusalError,
} from "../../lib/api/errors";
import { createOutbox } from "../../lib/offline/outbox";
import { createMemoryStorage } from "../support/memoryStorage";

jest.mock("../../lib/reportError");

const INTERNAL_ERROR = { code: "functions/internal" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startOutbox(options) {
  const outbox = createOutbox({
    storage: createMemoryStorage(),
    storageKey: "outbox",
    createId: randomUUID,
    isConnected: () => true,
    ...options,
  });
  await outbox.loadItems();
  outbox.startSending();
  return outbox;
}

async function enqueueItems(outbox, ids) {
  await Promise.all(
    ids.map((id) => outbox.enqueue({ id, type: "test", payload: {} })),
  );
  await jest.advanceTimersByTimeAsync(0);
}

function getAttemptedIds(sendItem) {
  return sendItem.mock.calls.map(([item]) => item.id);
}

function getStatuses(outbox) {
  return outbox.store.getState().map((item) => item.status);
}

test("stores an item before it sends it", async () => {
  const storage = createMemoryStorage();
  let textAtSend;
  const outbox = await startOutbox({
    storage,
    sendItem: () => (textAtSend = storage.textsByKey.get("outbox")),
  });

  await enqueueItems(outbox, ["first"]);

  expect(textAtSend).toContain('"id":"first"');
});

test("keeps the order across a network failure", async () => {
  const sendItem = jest
    .fn()
    .mockRejectedValueOnce(createConnectionError("offline"));
  const outbox = await startOutbox({ sendItem });

  await enqueueItems(outbox, ["first", "second"]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getAttemptedIds(sendItem)).toEqual(["first", "first", "second"]);
});

test("ignores an id that is already queued", async () => {
  const sendItem = jest.fn();

  await enqueueItems(await startOutbox({ sendItem }), ["first", "first"]);

  expect(getAttemptedIds(sendItem)).toEqual(["first"]);
});

test("sends the items that version 1 stored", async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    "outbox",
    '{"version":1,"value":[{"id":"first","type":"setAttendance","payload":{"eventId":"a"},"createdAt":1,"status":"queued","reason":null,"progress":0,"internalErrorCount":0}]}',
  );
  const sendItem = jest.fn();

  await startOutbox({ storage, sendItem });

  expect(sendItem.mock.calls[0][0]).toMatchObject({
    type: "setAttendance",
    payload: { eventId: "a" },
  });
});

test("a refusal stops only its own item", async () => {
  const sendItem = jest
    .fn()
    .mockRejectedValueOnce(createRefusalError("event-cancelled"));
  const outbox = await startOutbox({ sendItem });

  await enqueueItems(outbox, ["first", "second"]);

  expect(outbox.store.getState()).toMatchObject([
    { status: "failed", reason: "event-cancelled" },
    { status: "sent" },
  ]);
});

test("retry sends a failed item again", async () => {
  const outbox = await startOutbox({
    sendItem: jest.fn().mockRejectedValueOnce(createRefusalError("suspended")),
  });
  await enqueueItems(outbox, ["first"]);

  await outbox.retry("first");
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses(outbox)).toEqual(["sent"]);
});

test.each([
  [6999, "queued"],
  [7000, "sent"],
])(
  "%d ms after a rate limit of 7000 ms, the item is %s",
  async (elapsedMs, expectedStatus) => {
    const error = {
      code: "functions/permission-denied",
      details: { reason: "rate-limited", retryAfterMs: 7000 },
    };
    const outbox = await startOutbox({
      sendItem: jest.fn().mockRejectedValueOnce(error),
    });

    await enqueueItems(outbox, ["first"]);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getStatuses(outbox)).toEqual([expectedStatus]);
  },
);

test("the fifth internal error while connected fails the item", async () => {
  const outbox = await startOutbox({
    sendItem: jest.fn().mockRejectedValue(INTERNAL_ERROR),
  });

  await enqueueItems(outbox, ["first"]);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(outbox.store.getState()).toMatchObject([
    { status: "failed", internalErrorCount: 5 },
  ]);
});

test("internal errors while disconnected never fail the item", async () => {
  const outbox = await startOutbox({
    isConnected: () => false,
    sendItem: jest.fn().mockRejectedValue(INTERNAL_ERROR),
  });

  await enqueueItems(outbox, ["first"]);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getStatuses(outbox)).toEqual(["queued"]);
});

test("flushItems skips the backoff delay", async () => {
  const outbox = await startOutbox({
    sendItem: jest.fn().mockRejectedValueOnce(createConnectionError("offline")),
  });
  await enqueueItems(outbox, ["first"]);

  outbox.flushItems();
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses(outbox)).toEqual(["sent"]);
});

test("releases a sent item after the listeners have had time to deliver its result", async () => {
  const releaseItem = jest.fn();
  await enqueueItems(await startOutbox({ sendItem: jest.fn(), releaseItem }), [
    "first",
  ]);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(releaseItem).toHaveBeenCalledWith(
    expect.objectContaining({ id: "first" }),
  );
});

test("keeps a sent item while the listeners are disconnected", async () => {
  const outbox = await startOutbox({
    isConnected: () => false,
    sendItem: jest.fn(),
  });

  await enqueueItems(outbox, ["first"]);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getStatuses(outbox)).toEqual(["sent"]);
});

test("keeps a sent item for the 45 seconds in which a stalled listener appears connected", async () => {
  const outbox = await startOutbox({ sendItem: jest.fn() });

  await enqueueItems(outbox, ["first"]);
  await jest.advanceTimersByTimeAsync(45_000);

  expect(getStatuses(outbox)).toEqual(["sent"]);
});

test("counts a sent item's retention from the send, not from the next launch", async () => {
  const storage = createMemoryStorage();
  const firstOutbox = await startOutbox({ storage, sendItem: jest.fn() });
  await enqueueItems(firstOutbox, ["first"]);
  firstOutbox.stopSending();
  await jest.advanceTimersByTimeAsync(60_000);

  const outbox = await startOutbox({ storage });
  await jest.advanceTimersByTimeAsync(5000);

  expect(getStatuses(outbox)).toEqual([]);
});

test("discard aborts a send in progress", async () => {
  const sendItem = jest.fn(() => new Promise(jest.fn()));
  const outbox = await startOutbox({ sendItem });
  await enqueueItems(outbox, ["first"]);

  await outbox.discard("first");

  expect(sendItem.mock.calls[0][1].signal.aborted).toBe(true);
});

test("evicts the cache when the storage is full", async () => {
  const storage = createMemoryStorage({ maxCharacterCount: 1000 });
  await storage.setItem("glendi/cache/public/events/0", "x".repeat(1000));

  await enqueueItems(await startOutbox({ storage, sendItem: jest.fn() }), [
    "first",
  ]);

  expect(await storage.getAllKeys()).toEqual(["outbox"]);
});

test("fails an item that cannot be stored", async () => {
  const outbox = await startOutbox({
    storage: createMemoryStorage({ maxCharacterCount: 0 }),
    sendItem: jest.fn(),
  });

  await enqueueItems(outbox, ["first"]);

  expect(outbox.store.getState()).toMatchObject([
    { status: "failed", reason: "storage-full" },
  ]);
});

test("an item replaces a failed one with the same targetKey", async () => {
  const outbox = await startOutbox({
    sendItem: jest.fn().mockRejectedValueOnce(createRefusalError("suspended")),
  });
  await outbox.enqueue({ id: "first", targetKey: "profile/allowContact" });
  await jest.advanceTimersByTimeAsync(0);

  await outbox.enqueue({ id: "second", targetKey: "profile/allowContact" });

  expect(outbox.store.getState()).toMatchObject([{ id: "second" }]);
});

test("an item replaced during its send is not retried", async () => {
  const sendItem = jest.fn().mockImplementationOnce(
    () =>
      new Promise((resolve, reject) => {
        setTimeout(reject, 500, createConnectionError("offline"));
      }),
  );
  const outbox = await startOutbox({ sendItem });
  await outbox.enqueue({ id: "first", targetKey: "attendance/a" });

  await outbox.enqueue({ id: "second", targetKey: "attendance/a" });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getAttemptedIds(sendItem)).toEqual(["first", "second"]);
});
