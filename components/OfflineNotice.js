import { useCurrentTime } from "../lib/hooks/useCurrentTime";
import { formatRecentTime } from "../lib/timeLabels";
import NoticeBanner from "./NoticeBanner";

/** Renders nothing unless `isOffline`. `syncedAt` is epoch ms, or null if the data has never loaded. */
export default function OfflineNotice({ isOffline, syncedAt, style }) {
  const nowMs = useCurrentTime();

  if (!isOffline) {
    return null;
  }
  const message = syncedAt
    ? `Offline – last updated ${formatRecentTime(syncedAt, nowMs)}`
    : "Offline – connect to get the latest";
  return <NoticeBanner icon="cloud-offline" message={message} style={style} />;
}
