import { RESORT } from "../../functions/domain/resort";

export const DELETED_USER_NAME = "Deleted user";
export const ROOM_NAME = `${RESORT.name} room`;
export const ROOM_DESCRIPTION = "Everyone in the resort";

/** Account deletion removes `displayName` from the user's messages and conversations. */
export function formatDisplayName(displayName) {
  return displayName ?? DELETED_USER_NAME;
}
