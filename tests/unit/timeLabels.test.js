import { formatDuration } from "../../lib/timeLabels";

test.each([
  [0, "0:00"],
  [59, "0:59"],
  [187, "3:07"],
  [3599, "59:59"],
  [3600, "1:00:00"],
  [3787, "1:03:07"],
])("formats %i seconds as %s", (totalSeconds, expectedText) => {
  expect(formatDuration(totalSeconds)).toBe(expectedText);
});
