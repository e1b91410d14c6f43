import { createContext, useContext } from "react";
import { isUserSuspended } from "../../functions/domain/profile";
import { useStoreState } from "../hooks/useStoreState";
import { ClockContext } from "./ClockContext";

export const SessionContext = createContext(null);

/** Returns the state in lib/offline/accountState.js, or null for a guest. */
export function useAccountState() {
  return useStoreState(useContext(SessionContext).store);
}

export function useSession() {
  const account = useAccountState();
  const profile = useStoreState(account?.profileStore) ?? null;
  const isSuspended = useStoreState(
    useContext(ClockContext),
    (nowMs) => profile !== null && isUserSuspended(profile, nowMs),
  );

  return {
    isSignedIn: account !== null,
    userId: account?.userId ?? null,
    email: account?.email ?? null,
    profile,
    isEditor: profile?.role === "editor",
    isSuspended,
  };
}

export function useSessionActions() {
  const { startSession, endSession } = useContext(SessionContext);
  return { startSession, endSession };
}
