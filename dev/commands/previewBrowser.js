import { chromium } from "playwright-core";
import which from "which";
import { PrerequisiteError } from "../backend/prerequisites.js";

const BROWSER_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
// The first request makes Metro transform every module.
export const BUNDLE_TIMEOUT_MS = 480_000;

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new PrerequisiteError(
      '"chromium" is not on PATH: install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    );
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ["--disable-gpu", "--disable-quic"],
    handleSIGINT: false,
  });
}

/** Returns a blank, phone-sized page with empty storage, whose relative URLs lead to the preview on `port`. */
export async function createPreviewPage(
  browser,
  { port, width = 390, height = 844, deviceScaleFactor = 1 },
) {
  const page = await browser.newPage({
    baseURL: `http://localhost:${port}`,
    viewport: { width, height },
    deviceScaleFactor,
    locale: "en-GB",
    timezoneId: "Europe/Athens",
    reducedMotion: "reduce",
  });
  page.setDefaultNavigationTimeout(BUNDLE_TIMEOUT_MS);
  return page;
}
