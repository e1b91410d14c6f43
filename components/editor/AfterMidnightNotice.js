import { formatCalendarDate } from "../../functions/domain/calendarDate";
import {
  getNightDate,
  getResortEpochMs,
} from "../../functions/domain/resortTime";
import NoticeBanner from "../NoticeBanner";

/** Renders nothing unless `startTime` on `date` belongs to the night before, which is easy to overlook. */
export default function AfterMidnightNotice({ date, startTime }) {
  if (!date || !startTime) {
    return null;
  }
  const nightDate = getNightDate(getResortEpochMs(date, startTime));
  if (nightDate === date) {
    return null;
  }
  return (
    <NoticeBanner
      icon="moon"
      message={`${formatCalendarDate(date, "EEEE")} at ${startTime} is listed under ${formatCalendarDate(nightDate, "EEEE")} night.`}
    />
  );
}
