import { onSnapshot } from "firebase/firestore";
import { subscribeToDocument } from "../../lib/api/subscriptions";
import { createSubscriptionRegistry } from "../../lib/offline/subscriptionRegistry";
import { createMemoryStorage } from "../support/memoryStorage";

jest.mock("firebase/firestore", () => ({ onSnapshot: jest.fn() }));

const closeListener = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onSnapshot.mockReturnValue(closeListener);
});
afterEach(() => jest.useRealTimers());

function getSubscription(
  registry = createSubscriptionRegistry(createMemoryStorage()),
) {
  return registry.getSubscription({
    cacheKey: "key",
    subscribe: (observer) => subscribeToDocument({}, observer),
  });
}

function emitSnapshot({ data, fromCache }) {
  const [, , onNext] = onSnapshot.mock.lastCall;
  onNext({
    id: "first",
    metadata: { fromCache },
    exists: () => data !== undefined,
    data: () => data,
  });
}

function emitError() {
  const [, , , onError] = onSnapshot.mock.lastCall;
  onError(new Error("permission-denied"));
}

test("an empty snapshot from the SDK's cache does not replace the data", () => {
  const subscription = getSubscription();
  subscription.addReference();

  emitSnapshot({ data: { title: "Foam party" }, fromCache: false });
  emitSnapshot({ data: undefined, fromCache: true });

  expect(subscription.store.getState().data).toEqual({
    id: "first",
    title: "Foam party",
  });
});

test("a listener error shows the data as offline", () => {
  const subscription = getSubscription();
  subscription.addReference();
  emitSnapshot({ data: { title: "Foam party" }, fromCache: false });

  emitError();
  jest.advanceTimersByTime(2000);

  expect(subscription.store.getState()).toMatchObject({
    data: { title: "Foam party" },
    isOffline: true,
  });
});

test.each([
  [1999, 2],
  [2000, 3],
])(
  "%d ms after a second listener error, %d listeners have been opened",
  (elapsedMs, expectedCount) => {
    getSubscription().addReference();
    emitError();
    jest.advanceTimersByTime(1000);

    emitError();
    jest.advanceTimersByTime(elapsedMs);

    expect(onSnapshot).toHaveBeenCalledTimes(expectedCount);
  },
);

test("two users of one cacheKey share a listener", () => {
  const registry = createSubscriptionRegistry(createMemoryStorage());

  getSubscription(registry).addReference();
  getSubscription(registry).addReference();

  expect(onSnapshot).toHaveBeenCalledTimes(1);
});

test("an unused listener closes after 15 seconds", () => {
  const removeReference = getSubscription().addReference();

  removeReference();
  jest.advanceTimersByTime(15_000);

  expect(closeListener).toHaveBeenCalledTimes(1);
});
