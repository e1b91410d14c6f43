function countReasons(reports) {
  const countsByReason = new Map();
  for (const { reason } of reports) {
    countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
  }
  return [...countsByReason]
    .map(([reason, reportCount]) => ({ reason, reportCount }))
    .sort((first, second) => second.reportCount - first.reportCount);
}

/**
 * Returns one group for each target of `reports` (oldest first), with the fields of its first report.
 * The most reported targets come first.
 */
export function groupReportsByTarget(reports) {
  const reportsByTargetKey = new Map();
  for (const report of reports) {
    reportsByTargetKey.set(report.targetKey, [
      ...(reportsByTargetKey.get(report.targetKey) ?? []),
      report,
    ]);
  }
  return [...reportsByTargetKey.values()]
    .map((targetReports) => ({
      ...targetReports[0],
      reportCount: targetReports.length,
      reasonCounts: countReasons(targetReports),
      hasHiddenMessage: targetReports.some((report) => report.hasHiddenMessage),
    }))
    .sort(
      (first, second) =>
        second.reportCount - first.reportCount ||
        first.createdAt - second.createdAt,
    );
}
