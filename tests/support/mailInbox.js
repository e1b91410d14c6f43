import { LOOPBACK_HOST } from "../../dev/backend/addresses";
import { extractSignInCode } from "../../dev/backend/signInMail";
import { BACKEND_PORTS } from "./backendPorts";
import { waitUntil } from "./waitUntil";

/** Returns the messages mailed to `address`, oldest first. */
export async function readMailMessages(address) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${BACKEND_PORTS.mailInbox}/api/email`,
  );
  const messages = JSON.parse(await response.text());
  return messages.filter((message) =>
    message.to.some((recipient) => recipient.address === address),
  );
}

/** Waits until `address` has received `messageCount` messages, and returns the last of them. */
export function waitForMailMessage(address, { messageCount = 1 } = {}) {
  return waitUntil(
    async () => (await readMailMessages(address))[messageCount - 1] ?? null,
  );
}

export async function waitForSignInCode(address, options) {
  return extractSignInCode(await waitForMailMessage(address, options));
}
