import { useEffect, useState } from "react";
import { useClientState } from "../contexts/ClientStateContext";
import { useServices } from "../contexts/ServicesContext";
import { createPushTokenSync } from "../notifications/pushTokenSync";
import { reportError } from "../reportError";
import { useStoreState } from "./useStoreState";

/** Registers this phone for the pushes of `userId`, and unregisters it on sign-out or loss of permission. */
export function usePushRegistration({ userId, hasPermission }) {
  const { firebase, pushGateway } = useServices();
  const { localSettings, connectionStore } = useClientState();
  const isConnected = useStoreState(
    connectionStore,
    (connection) => connection.isConnected,
  );
  const [pushToken, setPushToken] = useState(null);
  const [tokenSync] = useState(() =>
    createPushTokenSync({
      firebase,
      localSettings,
      pushPlatform: pushGateway.platform,
    }),
  );
  const recipientId = hasPermission ? userId : null;
  const canSync = isConnected && hasPermission !== null;

  useEffect(() => {
    if (recipientId && isConnected) {
      pushGateway.register().then(setPushToken, reportError);
      return pushGateway.onToken(setPushToken);
    }
  }, [pushGateway, recipientId, isConnected]);

  useEffect(() => {
    if (canSync) {
      tokenSync.startSync({ userId: recipientId, pushToken });
      return tokenSync.stopSync;
    }
  }, [tokenSync, canSync, recipientId, pushToken]);
}
