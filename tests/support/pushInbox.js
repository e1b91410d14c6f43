import { randomUUID } from "node:crypto";
import { createTestUser } from "./testData";
import { waitUntil } from "./waitUntil";

export function createPushRecipient(overrides) {
  return createTestUser({
    pushToken: `token-${randomUUID()}`,
    pushPlatform: "ios",
    allowContact: true,
    ...overrides,
  });
}

/** Returns the notifications that the fake relay accepted for `pushToken`, in Gorush's request format. */
export async function readPushes(pushToken) {
  const response = await fetch(`${process.env.PUSH_RELAY_URL}/notifications`);
  const notifications = await response.json();
  return notifications.filter((notification) =>
    notification.tokens.includes(pushToken),
  );
}

export function waitForPushes(pushToken, minCount = 1) {
  return waitUntil(async () => {
    const pushes = await readPushes(pushToken);
    return pushes.length >= minCount && pushes;
  });
}
