// `npm test` runs this at a small size. `npm run soak` raises the counts through the environment.
import { MINUTE_MS } from "../../functions/domain/durations";
import { startSoakClient } from "../support/soak/soakClient";
import {
  assertAttendanceExact,
  assertCacheEqualsServer,
  assertMessagesStoredOnceInOrder,
  assertPhotosStoredOnce,
  assertUnreadCountsExact,
} from "../support/soak/soakInvariants";
import { generateSteps, runSteps } from "../support/soak/soakSteps";
import { createTestEvent, createTestUser } from "../support/testData";
import { createJpeg } from "../support/testImages";
import { waitUntil } from "../support/waitUntil";

const CLIENT_COUNT = Number(process.env.SOAK_CLIENT_COUNT ?? 3);
const OPERATION_COUNT = Number(process.env.SOAK_OPERATION_COUNT ?? 48);
const SEED = Number(process.env.SOAK_SEED ?? 1);
const EVENT_COUNT = 5;
const DRAIN_TIMEOUT_MS = 4 * MINUTE_MS;
const RUN_TIMEOUT_MS = 8 * MINUTE_MS;

function createInParallel(count, createOne) {
  return Promise.all(Array.from({ length: count }, () => createOne()));
}

/** Each client writes to the next one, who has replied once, so the limit on unanswered messages does not apply. */
async function sendFirstReplies(clients) {
  return Promise.all(
    clients.map(async (client, index) => {
      const steps = [{ operationName: "directMessage", pauseMs: 0 }];
      return runSteps(client, steps, {
        recipientId: clients.at(index - 1).userId,
      });
    }),
  );
}

async function waitUntilOutboxesDrain(clients) {
  await waitUntil(
    () =>
      clients.every((client) =>
        client.getUnsentItems().every((item) => item.status === "failed"),
      ),
    { timeoutMs: DRAIN_TIMEOUT_MS },
  );
  expect(clients.flatMap((client) => client.getUnsentItems())).toEqual([]);
}

test(
  `${CLIENT_COUNT} clients complete ${OPERATION_COUNT} operations exactly once under faults (seed ${SEED})`,
  async () => {
    const events = await createInParallel(EVENT_COUNT, createTestEvent);
    const clients = await createInParallel(CLIENT_COUNT, async () =>
      startSoakClient(await createTestUser({ allowContact: true })),
    );
    const photoUri = `data:image/jpeg;base64,${(await createJpeg()).toString("base64")}`;
    const faultCounts = {
      disconnect: 0,
      reconnect: 0,
      dropResponse: 0,
      restart: 0,
    };
    const replyItems = await sendFirstReplies(clients);
    await waitUntilOutboxesDrain(clients);

    const itemsByClient = await Promise.all(
      clients.map((client, index) =>
        runSteps(
          client,
          generateSteps({
            seed: SEED * CLIENT_COUNT + index,
            stepCount: OPERATION_COUNT / CLIENT_COUNT,
          }),
          {
            eventIds: events.map((event) => event.id),
            recipientId: clients[(index + 1) % CLIENT_COUNT].userId,
            photoUri,
            faultCounts,
          },
        ),
      ),
    );
    await waitUntilOutboxesDrain(clients);
    process.stdout.write(`Injected faults: ${JSON.stringify(faultCounts)}\n`);

    const items = [...replyItems, ...itemsByClient].flat();
    await assertMessagesStoredOnceInOrder(items);
    await assertUnreadCountsExact(items);
    await assertAttendanceExact(items);
    await assertPhotosStoredOnce(items);
    for (const client of clients) {
      await waitUntil(() => assertCacheEqualsServer(client));
    }
  },
  RUN_TIMEOUT_MS,
);
