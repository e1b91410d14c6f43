const urlListeners = new Set();

export const { createURL, parse, resolveScheme, unwrapDevLaunchURL } =
  jest.requireActual("expo-linking");
export const openURL = jest.fn();
export const openSettings = jest.fn();

export function getLinkingURL() {
  return null;
}

export async function getInitialURL() {
  return null;
}

export function addEventListener(_eventName, listener) {
  urlListeners.add(listener);
  return { remove: () => urlListeners.delete(listener) };
}

/** Delivers `url` to the running app, as the system does when the user taps a link. */
export function emitIncomingUrl(url) {
  urlListeners.forEach((listener) => listener({ url }));
}

export function resetMock() {
  openURL.mockReset().mockResolvedValue(true);
  openSettings.mockReset().mockResolvedValue(undefined);
}

resetMock();
