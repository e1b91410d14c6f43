/** This many open reports hide a message until an editor reviews it. */
export const AUTO_HIDE_REPORT_COUNT = 3;

/** The accepted reasons for each `targetType`, in the order that the app offers them. */
export const REPORT_REASONS = {
  message: ["harassment", "hate", "sexual", "danger", "spam", "other"],
  photo: ["shows-me", "sexual", "danger", "spam", "other"],
  user: [
    "harassment",
    "offensive-profile",
    "impersonation",
    "underage",
    "spam",
    "other",
  ],
};

export const MAX_PROFILES_PER_REQUEST = 100;

/** The display name of a user whose own was reset by an editor. */
export const RESET_DISPLAY_NAME = "Holidaymaker";
