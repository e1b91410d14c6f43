import { EventEmitter, once } from "node:events";
import { performance } from "node:perf_hooks";
import { subscribeToMessages } from "../../lib/api/messages";
import { addTestCleanup } from "./testCleanup";

/** Listens to the room as the app does, and resolves after the first snapshot. */
export async function observeRoom(firebase) {
  const snapshots = new EventEmitter();

  /** Resolves to the `performance.now()` of the next snapshot whose newest message, if any, satisfies `predicate`. */
  function waitForNewestMessage(predicate) {
    return new Promise((resolve) => {
      function handleSnapshot([newestMessage]) {
        if (predicate(newestMessage)) {
          snapshots.off("data", handleSnapshot);
          resolve(performance.now());
        }
      }
      snapshots.on("data", handleSnapshot);
    });
  }

  addTestCleanup(
    subscribeToMessages(
      firebase,
      { conversationId: "resort", limitCount: 30 },
      { onData: (messages) => snapshots.emit("data", messages) },
    ),
  );
  await once(snapshots, "data");
  return { waitForNewestMessage };
}
