/** Returns an operator setting or secret. Call it inside handlers: function discovery has no settings. */
export function getSetting(name) {
  // A secret that was piped into the Firebase CLI often ends in a line feed.
  const value = process.env[name]?.trim();
  if (!value) {
    throw new Error(`The setting ${name} is missing; see docs/deployment.md`);
  }
  return value;
}
