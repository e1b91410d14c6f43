import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createContext, useContext, useEffect, useState } from "react";
import { useReconnection } from "../hooks/useReconnection";
import { createClientState } from "../offline/clientState";
import { LocalSettingsContext } from "./LocalSettingsContext";
import { useServices } from "./ServicesContext";
import { SessionContext } from "./SessionContext";

const ClientStateContext = createContext(null);

export function useClientState() {
  return useContext(ClientStateContext);
}

function LoadedStateProvider({ clientState, children }) {
  useEffect(() => {
    clientState.startSync();
    return clientState.stopSync;
  }, [clientState]);

  useReconnection(clientState.reconnectToServer);

  return (
    <ClientStateContext value={clientState}>
      <LocalSettingsContext value={clientState.localSettings}>
        <SessionContext value={clientState.session}>{children}</SessionContext>
      </LocalSettingsContext>
    </ClientStateContext>
  );
}

/** Renders `children` once the stored state is loaded, so that their first frame has content. */
export function ClientStateProvider({ children }) {
  const services = useServices();
  const [clientState] = useState(() =>
    createClientState({
      services,
      storage: AsyncStorage,
      createId: randomUUID,
    }),
  );
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    clientState.loadState().then(() => setIsLoaded(true));
  }, [clientState]);

  return isLoaded ? (
    <LoadedStateProvider clientState={clientState}>
      {children}
    </LoadedStateProvider>
  ) : null;
}
