import { REPORT_REASONS } from "../../functions/domain/reports";
import { groupReportsByTarget } from "../../lib/moderation/reportGroups";
import { REPORT_REASON_OPTIONS } from "../../lib/moderation/reportLabels";

test("orders targets by report count and then by age, and their reasons by count", () => {
  const groups = groupReportsByTarget([
    { targetKey: "a", reason: "spam", createdAt: 1 },
    { targetKey: "b", reason: "spam", createdAt: 2 },
    { targetKey: "c", reason: "other", createdAt: 3 },
    { targetKey: "b", reason: "hate", createdAt: 4 },
    { targetKey: "b", reason: "hate", createdAt: 5 },
  ]);

  expect(groups.map((group) => group.targetKey)).toEqual(["b", "a", "c"]);
  expect(groups[0].reasonCounts).toEqual([
    { reason: "hate", reportCount: 2 },
    { reason: "spam", reportCount: 1 },
  ]);
});

test("every reason that the server accepts has a label", () => {
  expect(new Set(Object.keys(REPORT_REASON_OPTIONS))).toEqual(
    new Set(Object.values(REPORT_REASONS).flat()),
  );
});
