import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { useSession } from "../contexts/SessionContext";
import { buildAccountCacheKey } from "../offline/storageKeys";
import { readStoredValue, writeCachedValue } from "../offline/storedValues";
import { reportError } from "../reportError";

/** Returns the unsent text of `conversationId`, which is stored until sign-out. The caller must be keyed by that id. */
export function useMessageDraft(conversationId) {
  const { userId } = useSession();
  const storageKey = buildAccountCacheKey(userId, `drafts/${conversationId}`);
  // null until a stored draft is read or the user types, so that nothing overwrites the stored one.
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    readStoredValue(AsyncStorage, storageKey)
      .then((storedDraft = null) =>
        setDraft((typedDraft) => typedDraft ?? storedDraft),
      )
      .catch(reportError);
  }, [storageKey]);

  useEffect(() => {
    if (draft !== null) {
      writeCachedValue(AsyncStorage, storageKey, draft);
    }
  }, [storageKey, draft]);

  function appendToDraft(text) {
    setDraft((currentDraft) =>
      currentDraft ? `${currentDraft}\n${text}` : text,
    );
  }

  return { draft: draft ?? "", setDraft, appendToDraft };
}
