import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { useForegroundEffect } from "./useForegroundEffect";

// Otherwise NetInfo polls a Google address on iOS. Firestore's listeners already show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `reconnectToServer` on a return to the foreground and on a change of network, but not at launch. */
export function useReconnection(reconnectToServer) {
  useForegroundEffect(reconnectToServer);

  useEffect(() => {
    let previousState = null;
    return NetInfo.addEventListener((state) => {
      if (
        previousState &&
        (state.type !== previousState.type ||
          state.isConnected !== previousState.isConnected)
      ) {
        reconnectToServer();
      }
      previousState = state;
    });
  }, [reconnectToServer]);
}
