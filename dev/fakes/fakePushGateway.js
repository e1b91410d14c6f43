import { createListenerSet } from "./listenerSet";

const FAKE_PUSH_TOKEN = "fake-push-token";

/** A PushGateway with a fixed token. `emitPush(data)` and `emitTap(data)` simulate the system. */
export function createFakePushGateway({ pushToken = FAKE_PUSH_TOKEN } = {}) {
  const receiveListeners = createListenerSet();
  const tapListeners = createListenerSet();
  const tokenListeners = createListenerSet();

  return {
    platform: "android",
    async register() {
      await tokenListeners.notifyListeners(pushToken);
      return pushToken;
    },
    onToken: tokenListeners.addListener,
    onReceive: receiveListeners.addListener,
    onTap: tapListeners.addListener,
    // The fake presents no notification, so it has nothing to filter.
    setForegroundFilter() {},
    emitPush: receiveListeners.notifyListeners,
    emitTap: tapListeners.notifyListeners,
  };
}
