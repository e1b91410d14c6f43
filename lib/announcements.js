export function hasAnnouncementExpired(announcement, nowMs) {
  return announcement.expiresAt <= nowMs;
}

/** Returns `announcements` with the most recently saved first. */
export function sortAnnouncements(announcements) {
  return [...announcements].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
}

export function selectActiveAnnouncements(announcements, nowMs) {
  return sortAnnouncements(announcements).filter(
    (announcement) => !hasAnnouncementExpired(announcement, nowMs),
  );
}
