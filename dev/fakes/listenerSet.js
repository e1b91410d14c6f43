export function createListenerSet() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async notifyListeners(value) {
      await Promise.all([...listeners].map((listener) => listener(value)));
    },
  };
}
