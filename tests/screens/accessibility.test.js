import {
  isHiddenFromAccessibility,
  screen,
} from "@testing-library/react-native";
import { seedDatabase } from "../../dev/backend/seed/seedDatabase";
import { TEST_LOGINS } from "../../dev/backend/seed/testLogins";
import { SCREEN_CATALOG } from "../../dev/commands/screenCatalog";
import { resolveSeededRoute } from "../../dev/commands/seededRoutes";
import { writeTestForecast } from "../support/forecastData";
import { renderApp } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

const HANDLER_PROP_NAMES = [
  "onClick",
  "onPress",
  "onLongPress",
  "onChangeText",
  "onValueChange",
  "onSlidingComplete",
];

function isControl(element) {
  return (
    HANDLER_PROP_NAMES.some((propName) => element.props[propName]) &&
    // An element that opts out is a pointer-only shortcut, such as a backdrop, or wraps an accessible child.
    element.props.accessible !== false &&
    !isHiddenFromAccessibility(element)
  );
}

function describeControl({ type, props }, routePattern) {
  return {
    routePattern,
    // A text input has its role natively.
    role:
      type === "TextInput"
        ? "textbox"
        : (props.role ?? props.accessibilityRole),
    label: props["aria-label"] ?? props.accessibilityLabel,
  };
}

/** Opens every screen in the catalog for `role` on the seeded season, and returns the controls found. */
async function collectControls(role) {
  await seedDatabase({
    mediaBaseUrl: process.env.MEDIA_BASE_URL,
    nowMs: Date.now(),
  });
  await writeTestForecast();
  const login = TEST_LOGINS.find((testLogin) => testLogin.role === role);
  const app = await renderApp({
    user: login && { id: login.userId, email: login.email },
  });
  const controls = [];

  for (const { routePattern } of SCREEN_CATALOG.filter(
    (catalogScreen) => catalogScreen.role === role,
  )) {
    await app.restart({ location: await resolveSeededRoute(routePattern) });
    await waitUntil(
      () =>
        screen.queryAllByRole("progressbar", { name: /^Loading/ }).length === 0,
    );
    controls.push(...(await findControls(routePattern)));
  }
  return controls;
}

async function findControls(routePattern) {
  await waitUntil(() => screen.container.queryAll(isControl).length > 0);
  return screen.container
    .queryAll(isControl)
    .map((element) => describeControl(element, routePattern));
}

function lacksRoleOrLabel({ role, label }) {
  return !role || !label;
}

test.each([
  ["guest", undefined],
  ["holidaymaker", "holidaymaker"],
  ["editor", "editor"],
])(
  "every control on the %s's screens has a role and a label",
  async (title, role) => {
    const controls = await collectControls(role);

    expect(controls.filter(lacksRoleOrLabel)).toEqual([]);
  },
);

test("every control of onboarding has a role and a label", async () => {
  await renderApp({ needsOnboarding: true });

  const controls = await findControls("/onboarding");

  expect(controls.filter(lacksRoleOrLabel)).toEqual([]);
});
