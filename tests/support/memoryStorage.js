/** An in-memory AsyncStorage. Like Android's, it rejects a write that would exceed `maxCharacterCount`. */
export function createMemoryStorage({ maxCharacterCount = Infinity } = {}) {
  const textsByKey = new Map();

  async function multiSet(entries) {
    const nextTexts = new Map([...textsByKey, ...entries]).values();
    if (
      [...nextTexts].reduce((total, text) => total + text.length, 0) >
      maxCharacterCount
    ) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    entries.forEach(([key, text]) => textsByKey.set(key, text));
  }

  return {
    textsByKey,
    multiSet,
    setItem: (key, text) => multiSet([[key, text]]),
    getItem: async (key) => textsByKey.get(key) ?? null,
    multiGet: async (keys) =>
      keys.map((key) => [key, textsByKey.get(key) ?? null]),
    getAllKeys: async () => [...textsByKey.keys()],
    removeItem: async (key) => textsByKey.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => textsByKey.delete(key)),
  };
}
