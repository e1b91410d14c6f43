import { Buffer } from "node:buffer";
import { DAY_MS } from "../../functions/domain/durations";
import { createCollectionSync } from "../../lib/offline/collectionSync";
import { createMemoryStorage } from "../support/memoryStorage";

jest.mock("../../lib/reportError");

const FIRST_EVENT = { id: "first", title: "Foam party", updatedAt: 100_000 };
const SECOND_EVENT = { id: "second", title: "Boat party", updatedAt: 500_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Launches a sync on `storage`. `listener` exposes the latest subscription's `updatedSinceMs` and observer. */
async function launchSync(storage) {
  const listener = {};
  const sync = createCollectionSync({
    storage,
    collectionName: "events",
    subscribeToCollection(updatedSinceMs, observer) {
      Object.assign(listener, observer, { updatedSinceMs });
      return jest.fn();
    },
  });
  await sync.loadCache();
  sync.startSync();

  async function receiveDocuments(documents) {
    listener.onData(documents);
    await jest.advanceTimersByTimeAsync(0);
  }

  return { listener, receiveDocuments, getState: sync.store.getState };
}

async function createWarmStorage(documents = [FIRST_EVENT, SECOND_EVENT]) {
  const storage = createMemoryStorage();
  const sync = await launchSync(storage);
  await sync.receiveDocuments(documents);
  return storage;
}

function getIds(sync) {
  return sync
    .getState()
    .documents.map((document) => document.id)
    .sort();
}

test("a warm launch has its documents before any snapshot", async () => {
  const sync = await launchSync(await createWarmStorage());

  expect(getIds(sync)).toEqual(["first", "second"]);
});

test("a warm launch listens from 60 seconds before the greatest updatedAt", async () => {
  const sync = await launchSync(await createWarmStorage());

  expect(sync.listener.updatedSinceMs).toBe(440_000);
});

test("a tombstone removes its document from the stored cache", async () => {
  const storage = await createWarmStorage();
  const sync = await launchSync(storage);

  await sync.receiveDocuments([
    { id: "first", updatedAt: 600_000, deletedAt: 600_000 },
  ]);

  expect(getIds(await launchSync(storage))).toEqual(["second"]);
});

test("applies a change that has the same updatedAt", async () => {
  const sync = await launchSync(await createWarmStorage());

  await sync.receiveDocuments([{ ...SECOND_EVENT, title: "Sunset cruise" }]);

  expect(sync.getState().documentsById.get("second").title).toBe(
    "Sunset cruise",
  );
});

test("receiving an unchanged document keeps the list's identity", async () => {
  const sync = await launchSync(await createWarmStorage());
  const { documents } = sync.getState();

  await sync.receiveDocuments([{ ...SECOND_EVENT }]);

  expect(sync.getState().documents).toBe(documents);
});

test.each([
  ["truncated", '{"version":1,"val'],
  ["of an unknown version", '{"version":99,"value":[]}'],
])("a bucket that is %s causes a full read", async (title, text) => {
  const storage = await createWarmStorage();
  await storage.setItem("glendi/cache/public/events/7", text);

  const sync = await launchSync(storage);

  expect(sync.listener.updatedSinceMs).toBeNull();
});

test("after 7 days a full read replaces the cache", async () => {
  const storage = await createWarmStorage();
  jest.advanceTimersByTime(7 * DAY_MS);
  const sync = await launchSync(storage);

  await sync.receiveDocuments([SECOND_EVENT]);

  expect(getIds(await launchSync(storage))).toEqual(["second"]);
});

test("the stored cursor does not pass a document whose write failed", async () => {
  const storage = await createWarmStorage();
  const sync = await launchSync(storage);
  jest
    .spyOn(storage, "multiSet")
    .mockRejectedValueOnce(new Error("disk is full"));

  await sync.receiveDocuments([{ id: "third", updatedAt: 900_000 }]);

  expect((await launchSync(storage)).listener.updatedSinceMs).toBe(440_000);
});

test("the next write stores a document whose write failed", async () => {
  const storage = await createWarmStorage([]);
  const sync = await launchSync(storage);
  jest
    .spyOn(storage, "multiSet")
    .mockRejectedValueOnce(new Error("disk is full"));

  await sync.receiveDocuments([FIRST_EVENT]);
  await sync.receiveDocuments([FIRST_EVENT, SECOND_EVENT]);

  expect(getIds(await launchSync(storage))).toEqual(["first", "second"]);
});

test.each([
  [1999, false],
  [2000, true],
])(
  "%d ms after a disconnection isOffline is %s",
  async (elapsedMs, expectedValue) => {
    const sync = await launchSync(await createWarmStorage());
    await sync.receiveDocuments([]);

    sync.listener.onDisconnect();
    jest.advanceTimersByTime(elapsedMs);

    expect(sync.getState().isOffline).toBe(expectedValue);
  },
);

test("no stored value exceeds 1 MB for 1,500 events of 2 KB", async () => {
  const events = Array.from({ length: 1500 }, (_, index) => ({
    id: `event-${index}`,
    description: "λ".repeat(1000),
    updatedAt: 1,
  }));

  const storage = await createWarmStorage(events);

  const byteCounts = [...storage.textsByKey.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test.each([
  [14_999, { isLoading: true, isOffline: false }],
  [15_000, { isLoading: false, isOffline: true }],
])(
  "%d ms into a first download the state is %j",
  async (elapsedMs, expectedState) => {
    const sync = await launchSync(createMemoryStorage());

    jest.advanceTimersByTime(elapsedMs);

    expect(sync.getState()).toMatchObject(expectedState);
  },
);

test("a first launch is offline 2 seconds after a disconnection", async () => {
  const sync = await launchSync(createMemoryStorage());

  sync.listener.onDisconnect();
  jest.advanceTimersByTime(2000);

  expect(sync.getState().isOffline).toBe(true);
});

test("a warm launch is offline after 2 seconds with no snapshot", async () => {
  const sync = await launchSync(await createWarmStorage());

  jest.advanceTimersByTime(2000);

  expect(sync.getState().isOffline).toBe(true);
});
