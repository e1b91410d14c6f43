import { addCalendarDays } from "../../functions/domain/calendarDate";
import { getResortDate } from "../../functions/domain/resortTime";
import { writeDocument } from "./database";

/** Stores five days from the date of `fetchedAt`. Their highs count up from `firstHighC`. */
export function writeTestForecast({
  fetchedAt = Date.now(),
  firstHighC = 31,
} = {}) {
  const writes = [0, 1, 2, 3, 4].map((dayIndex) => {
    const date = addCalendarDays(getResortDate(fetchedAt), dayIndex);
    return writeDocument(`forecast/${date}`, {
      date,
      tempMaxC: firstHighC + dayIndex,
      tempMinC: 12,
      conditionCode: "clear",
      windKph: 14,
      uvIndex: 9,
      fetchedAt,
    });
  });
  return Promise.all(writes);
}
