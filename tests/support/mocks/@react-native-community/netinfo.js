const ONLINE_STATE = {
  type: "wifi",
  isConnected: true,
  isInternetReachable: true,
};
const OFFLINE_STATE = {
  type: "none",
  isConnected: false,
  isInternetReachable: false,
};

const listeners = new Set();
let networkState = ONLINE_STATE;

export default {
  configure: jest.fn(),
  fetch: async () => networkState,
  addEventListener(listener) {
    listeners.add(listener);
    listener(networkState);
    return () => listeners.delete(listener);
  },
};

export function setNetworkConnected(isConnected) {
  networkState = isConnected ? ONLINE_STATE : OFFLINE_STATE;
  listeners.forEach((listener) => listener(networkState));
}

export function resetMock() {
  networkState = ONLINE_STATE;
}
