// Every AsyncStorage key. Values under CACHE_KEY_PREFIX can be read again from the server; the rest cannot.
export const SETTINGS_KEY = "glendi/settings";
export const SESSION_KEY = "glendi/session";
export const CACHE_KEY_PREFIX = "glendi/cache/";

export function buildOutboxKey(userId, outboxName) {
  return `glendi/outbox/${userId}/${outboxName}`;
}

export function buildPublicCacheKey(name) {
  return `${CACHE_KEY_PREFIX}public/${name}`;
}

export function buildAccountCachePrefix(userId) {
  return `${CACHE_KEY_PREFIX}account/${userId}/`;
}

/** Returns the key of a value that is removed when `userId` signs out. */
export function buildAccountCacheKey(userId, name) {
  return buildAccountCachePrefix(userId) + name;
}
