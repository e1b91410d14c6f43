const GUEST_ROUTES = [
  "/onboarding",
  "/",
  "/chat",
  "/more",
  "/profile",
  "/sign-in",
  "/sign-in-link",
  "/community-rules",
  "/privacy",
  "/editor",
  "/+not-found",
];

const HOLIDAYMAKER_ROUTES = [
  "/",
  "/events",
  "/events/[id]",
  "/stay",
  "/venues",
  "/venues/[id]",
  "/map",
  "/accommodation",
  "/chat",
  "/conversations/resort",
  "/conversations/[id]",
  "/more",
  "/music",
  "/videos",
  "/videos/[id]",
  "/gallery",
  "/gallery/[id]",
  "/weather",
  "/useful-numbers",
  "/emergency-assistance",
  "/profile",
  "/profile/blocked-users",
  "/profile/delete-account",
  "/profile/photos",
];

const EDITOR_ROUTES = [
  "/editor",
  "/editor/announcements",
  "/editor/announcements/[id]",
  "/editor/blocked-terms",
  "/editor/events",
  "/editor/events/[id]",
  "/editor/events/series",
  "/editor/photos",
  "/editor/reports",
  "/editor/suspensions",
  "/editor/tracks",
  "/editor/tracks/[id]",
  "/editor/useful-numbers",
  "/editor/useful-numbers/[id]",
  "/editor/venues",
  "/editor/venues/[id]",
  "/editor/videos",
  "/editor/videos/[id]",
];

function createScreen(role, routePattern) {
  const routeName =
    routePattern.slice(1).replace("[id]", "detail").replaceAll("/", "-") ||
    "home";
  return { name: `${role ?? "guest"}-${routeName}`, role, routePattern };
}

/** Every screen that `npm run screenshots` captures. A guest's screen has no `role`. */
export const SCREEN_CATALOG = [
  ...GUEST_ROUTES.map((routePattern) => createScreen(undefined, routePattern)),
  ...HOLIDAYMAKER_ROUTES.map((routePattern) =>
    createScreen("holidaymaker", routePattern),
  ),
  ...EDITOR_ROUTES.map((routePattern) => createScreen("editor", routePattern)),
];
