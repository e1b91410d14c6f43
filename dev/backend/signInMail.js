/** Returns the 6-digit code in a maildev `message`, or null if the message holds only a link. */
export function extractSignInCode(message) {
  return message.subject.match(/^\d{6}\b/)?.[0] ?? null;
}
