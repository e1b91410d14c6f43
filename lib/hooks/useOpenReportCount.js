import { useReportGroups } from "./useModerationData";

/** Returns the number of reported messages, photos and users that await review, or undefined while it loads. */
export function useOpenReportCount() {
  return useReportGroups().data?.length;
}
