import { useState } from "react";
import { fetchUserProfiles } from "../api/moderation";
import { useServices } from "../contexts/ServicesContext";
import { useFetchedValue } from "./useFetchedValue";

const NO_PROFILES = new Map();

async function fetchProfilesByUserId(firebase, userIds) {
  const profiles = await fetchUserProfiles(firebase, userIds);
  return new Map(
    userIds.map((userId) => [
      userId,
      profiles.find((profile) => profile.userId === userId) ?? null,
    ]),
  );
}

/** For editors. `profilesByUserId.get(userId)` is undefined while it loads, and null for a deleted account. */
export function useUserProfiles(userIds) {
  const { firebase } = useServices();
  const [refreshCount, setRefreshCount] = useState(0);
  const uniqueUserIds = [...new Set(userIds)].filter(Boolean).sort();
  const profilesByUserId = useFetchedValue(
    [refreshCount, ...uniqueUserIds].join(),
    () => fetchProfilesByUserId(firebase, uniqueUserIds),
  );

  function refreshProfiles() {
    setRefreshCount((previousCount) => previousCount + 1);
  }

  return { profilesByUserId: profilesByUserId ?? NO_PROFILES, refreshProfiles };
}
