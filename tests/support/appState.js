import { AppState } from "react-native";

const changeListeners = new Set();

/** Makes React Native's AppState mock active, and lets `setAppState` reach its listeners. */
export function installAppStateMock() {
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === "change") changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  });
}

export function setAppState(appState) {
  AppState.currentState = appState;
  changeListeners.forEach((listener) => listener(appState));
}
