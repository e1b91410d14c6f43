import { subscribeToAttendance } from "../api/attendance";
import { subscribeToAuthUserId } from "../api/auth";
import { subscribeToBlocks } from "../api/blocks";
import { subscribeToProfile } from "../api/profile";
import { createAccountOutboxes } from "./accountOutboxes";
import { createCachedSubscription } from "./cachedSubscription";
import {
  applyBlockChanges,
  applyProfileEdits,
  getAttendedEventIds,
} from "./pendingMutations";
import { buildAccountCacheKey } from "./storageKeys";
import { createDerivedStore, createStore } from "./store";

/**
 * What the phone holds for one signed-in account: its outboxes, and its profile, attendance and blocks
 * with pending mutations applied. `onProfile` receives each server profile, or null once it is deleted.
 */
export function createAccountState(
  dependencies,
  { userId, email, profile },
  { onProfile, onAuthUserLost },
) {
  const { services, storage } = dependencies;
  const { firebase } = services;
  const outboxes = createAccountOutboxes({ ...dependencies, userId });
  const mutationStore = outboxes.mutations.store;
  const serverProfileStore = createStore(profile);
  const attendance = createCachedSubscription({
    storage,
    cacheKey: buildAccountCacheKey(userId, "attendance"),
    subscribe: (observer) => subscribeToAttendance(firebase, userId, observer),
  });
  const blocks = createCachedSubscription({
    storage,
    cacheKey: buildAccountCacheKey(userId, "blocks"),
    subscribe: (observer) => subscribeToBlocks(firebase, userId, observer),
  });
  let unsubscribeFunctions = [];

  function handleProfile(serverProfile) {
    if (serverProfile) {
      serverProfileStore.setState(serverProfile);
    }
    onProfile(serverProfile);
  }

  function handleAuthUserId(authUserId) {
    if (authUserId !== userId) {
      onAuthUserLost();
    }
  }

  function loadState() {
    const outboxLoads = Object.values(outboxes).map((outbox) =>
      outbox.loadItems(),
    );
    return Promise.all([
      attendance.loadCache(),
      blocks.loadCache(),
      ...outboxLoads,
    ]);
  }

  function startSync() {
    attendance.startSync();
    blocks.startSync();
    Object.values(outboxes).forEach((outbox) => outbox.startSending());
    unsubscribeFunctions = [
      subscribeToProfile(firebase, userId, { onData: handleProfile }),
      subscribeToAuthUserId(firebase, handleAuthUserId),
    ];
  }

  function stopSync() {
    attendance.stopSync();
    blocks.stopSync();
    Object.values(outboxes).forEach((outbox) => outbox.stopSending());
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    userId,
    email,
    outboxes,
    serverAttendanceStore: attendance.store,
    profileStore: createDerivedStore(
      [serverProfileStore, mutationStore],
      applyProfileEdits,
    ),
    attendedEventIdsStore: createDerivedStore(
      [attendance.store, mutationStore],
      ({ data = [] }, items) => getAttendedEventIds(data, items),
    ),
    blocksStore: createDerivedStore(
      [blocks.store, mutationStore],
      ({ data = [] }, items) => applyBlockChanges(data, items),
    ),
    loadState,
    startSync,
    stopSync,
  };
}
