import { readAccountState } from "../backend/accountState.js";
import { TEST_LOGINS } from "../backend/seed/testLogins.js";

const COLOR_SCHEMES = ["light", "dark"];
const TRANSITION_DURATION_MS = 500;

/** Opens `route` in the preview as the first test login with `role`, or as a guest if there is no `role`. */
export async function openScreen(page, { route, role, localSettings }) {
  const login = TEST_LOGINS.find((testLogin) => testLogin.role === role);
  const launchState = {
    localSettings: { hasCompletedOnboarding: true, ...localSettings },
    account: role && (await readAccountState(login)),
  };
  await page.addInitScript((state) => {
    globalThis.previewLaunchState = state;
  }, launchState);
  await page.goto(route);
  await page.getByRole("button").first().waitFor();
}

/** Waits until no skeleton is shown and every image in the viewport has loaded. */
export async function waitForContent(page) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page
    .getByRole("progressbar", { name: /^Loading/ })
    .first()
    .waitFor({ state: "hidden" });
  await page.waitForFunction(() =>
    [...globalThis.document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return (
        image.complete ||
        width === 0 ||
        top > globalThis.innerHeight ||
        left > globalThis.innerWidth
      );
    }),
  );
}

/** Returns a PNG of the page in each colour scheme: `{ light, dark }`. */
export async function captureColorSchemes(page) {
  const imagesByScheme = {};
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    imagesByScheme[colorScheme] = await page.screenshot();
  }
  return imagesByScheme;
}
