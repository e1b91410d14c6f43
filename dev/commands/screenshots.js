import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { getScriptPorts } from "../backend/addresses.js";
import { runCommand } from "../backend/commandLifecycle.js";
import { PrerequisiteError } from "../backend/prerequisites.js";
import { REPOSITORY_ROOT } from "../backend/repositoryRoot.cjs";
import { seedBackend } from "../backend/seedBackend.js";
import { startBackend } from "../backend/startBackend.js";
import { startExpoServer } from "./expoServer.js";
import { createPreviewPage, launchBrowser } from "./previewBrowser.js";
import {
  captureColorSchemes,
  openScreen,
  waitForContent,
} from "./screenCapture.js";
import { SCREEN_CATALOG } from "./screenCatalog.js";
import { resolveSeededRoute } from "./seededRoutes.js";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "screenshots");

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { width: { type: "string", default: "390" } },
  });
  const [nameFilter = ""] = positionals;
  const screens = SCREEN_CATALOG.filter(({ name }) =>
    name.includes(nameFilter),
  );
  if (screens.length === 0) {
    throw new PrerequisiteError(
      `No screen's name contains "${nameFilter}": see dev/commands/screenCatalog.js.`,
    );
  }
  if (!/^\d{3,4}$/.test(values.width)) {
    throw new PrerequisiteError(
      `--width must be a width in dp, such as 320, received "${values.width}".`,
    );
  }
  return { screens, width: Number(values.width) };
}

async function saveScreenshots(page, { name, role, routePattern }) {
  const localSettings = {
    hasCompletedOnboarding: routePattern !== "/onboarding",
  };
  await openScreen(page, {
    route: await resolveSeededRoute(routePattern),
    role,
    localSettings,
  });
  await waitForContent(page);
  for (const [colorScheme, image] of Object.entries(
    await captureColorSchemes(page),
  )) {
    await writeFile(
      path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
      image,
    );
  }
}

await runCommand(async (addCleanup) => {
  const { screens, width } = parseOptions();
  const ports = getScriptPorts();
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  console.log("Starting a seeded backend and the preview…");
  const backend = await startBackend({ ports });
  addCleanup(backend.close);
  await seedBackend(backend);
  const expoServer = await startExpoServer({
    projectDirectory: "dev/preview",
    port: ports.preview,
    isProductionMode: true,
  });
  addCleanup(expoServer.close);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const screen of screens) {
    console.log(screen.name);
    const page = await createPreviewPage(browser, {
      port: ports.preview,
      width,
      deviceScaleFactor: 2,
    });
    page.on("pageerror", (error) =>
      console.error(`  Uncaught error: ${error.message}`),
    );
    await saveScreenshots(page, screen);
    await page.close();
  }
  console.log(
    `Saved ${screens.length} screens, light and dark, in ${OUTPUT_DIRECTORY}`,
  );
});
