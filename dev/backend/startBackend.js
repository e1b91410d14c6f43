import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { LOOPBACK_HOST } from "./addresses.js";
import { writeEmulatorProject } from "./emulatorProject.js";
import { startEmulators } from "./emulators.js";
import { startFakeForecastService } from "./fakeForecastService.js";
import { startFakeObjectStore } from "./fakeObjectStore.js";
import { startFakePushRelay } from "./fakePushRelay.js";
import { startMailServer } from "./mailServer.js";
import {
  assertPortsAvailable,
  assertProgramsInstalled,
} from "./prerequisites.js";
import { REPOSITORY_ROOT } from "./repositoryRoot.cjs";
import { buildServerSettings } from "./serverEnvironment.js";

/**
 * Starts the Firebase emulators, the mail server and the stand-in servers on loopback `ports`, with no data.
 * `host` is the address in the URLs that the functions give to the app.
 */
export async function startBackend({
  host = LOOPBACK_HOST,
  ports,
  shouldWatchFunctions = false,
  onLogLine,
  onMail,
  onNotification,
}) {
  assertProgramsInstalled();
  await assertPortsAvailable(ports);

  const settings = buildServerSettings({ host, ports });
  const directory = await mkdtemp(path.join(tmpdir(), "glendi-"));
  const servers = [];

  async function stopBackend() {
    // The emulators stop first, because their queued triggers still call the stand-in servers.
    while (servers.length > 0) await servers.pop().close();
    await rm(directory, { recursive: true, force: true });
  }

  try {
    servers.push(
      await startMailServer({
        ports,
        mailDirectory: path.join(directory, "mail"),
        onMail,
      }),
    );
    servers.push(
      await startFakeForecastService({
        host: LOOPBACK_HOST,
        port: ports.forecast,
      }),
    );
    servers.push(
      await startFakePushRelay({
        host: LOOPBACK_HOST,
        port: ports.pushRelay,
        token: settings.PUSH_RELAY_TOKEN,
        onNotification,
      }),
    );
    servers.push(
      await startFakeObjectStore({
        host: LOOPBACK_HOST,
        port: ports.objectStore,
        accessKeyId: settings.OBJECT_STORE_ACCESS_KEY_ID,
        secretAccessKey: settings.OBJECT_STORE_SECRET_ACCESS_KEY,
        region: settings.OBJECT_STORE_REGION,
        seedDirectory: path.join(REPOSITORY_ROOT, "dev/media"),
      }),
    );
    await writeEmulatorProject(directory, {
      ports,
      settings,
      shouldWatchFunctions,
    });
    servers.push(await startEmulators({ directory, ports, onLogLine }));
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return { host, ports, settings, close: stopBackend };
}
