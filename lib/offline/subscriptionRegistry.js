import {
  createCachedSubscription,
  INITIAL_SUBSCRIPTION_STATE,
} from "./cachedSubscription";

/** An unused listener stays open this long, because rapid resubscribing can crash the Firestore SDK. */
const RELEASE_DELAY_MS = 15_000;

function createSharedSubscription(options) {
  const subscription = createCachedSubscription(options);
  let referenceCount = 0;
  let releaseTimer = null;

  function closeSubscription() {
    clearTimeout(releaseTimer);
    subscription.stopSync();
  }

  function resetSubscription() {
    closeSubscription();
    subscription.store.setState(INITIAL_SUBSCRIPTION_STATE);
  }

  function removeReference() {
    referenceCount -= 1;
    if (referenceCount === 0) {
      releaseTimer = setTimeout(resetSubscription, RELEASE_DELAY_MS);
    }
  }

  /** Starts the listener if it is closed, and returns the function that removes this reference. */
  function addReference() {
    referenceCount += 1;
    if (referenceCount === 1) {
      clearTimeout(releaseTimer);
      subscription.loadCache();
      subscription.startSync();
    }
    return removeReference;
  }

  return { store: subscription.store, addReference, closeSubscription };
}

/** Shares one cached subscription per `cacheKey` among the components that use it. */
export function createSubscriptionRegistry(storage) {
  const subscriptionsByKey = new Map();

  function getSubscription({ cacheKey, subscribe, isPersisted }) {
    if (!subscriptionsByKey.has(cacheKey)) {
      subscriptionsByKey.set(
        cacheKey,
        createSharedSubscription({ storage, cacheKey, subscribe, isPersisted }),
      );
    }
    return subscriptionsByKey.get(cacheKey);
  }

  function removeSubscriptions(keyPrefix) {
    for (const [cacheKey, subscription] of subscriptionsByKey) {
      if (cacheKey.startsWith(keyPrefix)) {
        subscription.closeSubscription();
        subscriptionsByKey.delete(cacheKey);
      }
    }
  }

  return { getSubscription, removeSubscriptions };
}
