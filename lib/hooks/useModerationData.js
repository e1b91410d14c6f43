import { isUserSuspended } from "../../functions/domain/profile";
import {
  subscribeToBlockedTerms,
  subscribeToOpenReports,
  subscribeToSuspensions,
} from "../api/moderation";
import { subscribeToPendingPhotos } from "../api/photos";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { groupReportsByTarget } from "../moderation/reportGroups";
import { buildAccountCacheKey } from "../offline/storageKeys";
import { useCachedSubscription } from "./useCachedSubscription";
import { useCurrentTime } from "./useCurrentTime";

/** The data is not persisted, so that none of it remains on the phone of a demoted editor. */
function useEditorSubscription(name, subscribe) {
  const { firebase } = useServices();
  const { userId, isEditor } = useSession();
  return useCachedSubscription(
    isEditor ? buildAccountCacheKey(userId, name) : null,
    (observer) => subscribe(firebase, observer),
    { isPersisted: false },
  );
}

export function usePendingPhotos() {
  return useEditorSubscription("pendingPhotos", subscribeToPendingPhotos);
}

export function useReportGroups() {
  const { data: reports, ...syncState } = useEditorSubscription(
    "openReports",
    subscribeToOpenReports,
  );
  return { ...syncState, data: reports && groupReportsByTarget(reports) };
}

export function useSuspensions() {
  const nowMs = useCurrentTime();
  const { data: suspensions, ...syncState } = useEditorSubscription(
    "suspensions",
    subscribeToSuspensions,
  );
  return {
    ...syncState,
    data: suspensions?.filter((suspension) =>
      isUserSuspended(suspension, nowMs),
    ),
  };
}

export function useBlockedTerms() {
  const { data: termList, ...syncState } = useEditorSubscription(
    "blockedTerms",
    subscribeToBlockedTerms,
  );
  return {
    ...syncState,
    data:
      termList === undefined ? undefined : [...(termList?.terms ?? [])].sort(),
  };
}
