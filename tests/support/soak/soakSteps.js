import { randomUUID } from "node:crypto";
import { setTimeout as waitForTimeout } from "node:timers/promises";
import fc from "fast-check";
import {
  buildDirectConversationId,
  ROOM_CONVERSATION_ID,
} from "../../../functions/domain/conversationId";
import { getQueuedFileName } from "../../../lib/offline/queuedUploads";

/** One operation in eight is an upload, which keeps a client of the full run under the daily photo limit. */
const UPLOAD_INTERVAL = 8;
const FAULT_INTERVAL = 3;
const FAULT_NAMES = [
  "disconnect",
  "restart",
  "reconnect",
  "dropResponse",
  "restart",
  "dropResponse",
];

const stepArbitrary = fc.noBias(
  fc.record({
    operationName: fc.constantFrom(
      "roomMessage",
      "roomMessage",
      "directMessage",
      "attendance",
      "attendance",
    ),
    eventIndex: fc.nat(1000),
    isAttending: fc.boolean(),
    faultDelayMs: fc.nat(60),
    pauseMs: fc.nat(1500),
  }),
);

/** Returns one client's steps. The operations and delays follow `seed`; every kind of fault recurs in turn. */
export function generateSteps({ seed, stepCount }) {
  return fc
    .sample(stepArbitrary, { seed, numRuns: stepCount })
    .map((step, stepIndex) => {
      const position = stepIndex + seed;
      return {
        ...step,
        operationName:
          position % UPLOAD_INTERVAL === 0 ? "upload" : step.operationName,
        faultName:
          position % FAULT_INTERVAL === 0
            ? FAULT_NAMES[
                (position / FAULT_INTERVAL + seed) % FAULT_NAMES.length
              ]
            : null,
      };
    });
}

/** Queues the step's operation as the screens do, and returns the item. */
async function enqueueOperation(
  client,
  step,
  { eventIds, recipientId, photoUri },
) {
  const { messages, mutations, uploads } = client.getOutboxes();
  const id = randomUUID();

  async function enqueueItem(outbox, type, payload) {
    await outbox.enqueue({ id, type, payload });
    return { id, type, payload, userId: client.userId };
  }

  if (step.operationName === "attendance") {
    const eventId = eventIds[step.eventIndex % eventIds.length];
    return enqueueItem(mutations, "setAttendance", {
      eventId,
      isAttending: step.isAttending,
    });
  }
  if (step.operationName === "upload") {
    await client.fileStore.saveFile(photoUri, getQueuedFileName(id));
    return enqueueItem(uploads, "submitPhoto", { caption: "Sunrise" });
  }
  const conversationId =
    step.operationName === "roomMessage"
      ? ROOM_CONVERSATION_ID
      : buildDirectConversationId(client.userId, recipientId);
  return enqueueItem(messages, "createChatMessage", {
    conversationId,
    clientId: id,
    body: "On our way",
  });
}

async function injectFault(client, faultName, { functionName, countFault }) {
  if (faultName === "dropResponse") {
    // It counts only once a response has really been discarded.
    client.connection.dropNextResponse(functionName).then(countFault);
    return;
  }
  if (faultName === "disconnect") {
    client.connection.disconnect();
  } else if (faultName === "reconnect") {
    await client.restoreConnection();
  } else {
    await client.restartApp();
  }
  countFault();
}

/** Runs `steps` on `client`, and returns the queued items in order. Adds each injected fault to `faultCounts`. */
export async function runSteps(
  client,
  steps,
  { faultCounts, ...operationContext },
) {
  const items = [];
  for (const step of steps) {
    const item = await enqueueOperation(client, step, operationContext);
    items.push(item);
    if (step.faultName) {
      await waitForTimeout(step.faultDelayMs);
      await injectFault(client, step.faultName, {
        functionName: item.type,
        countFault: () => (faultCounts[step.faultName] += 1),
      });
    }
    await waitForTimeout(step.pauseMs);
  }
  await client.restoreConnection();
  return items;
}
