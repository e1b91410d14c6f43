import { parseArgs } from "node:util";
import { HOUR_MS } from "../../functions/domain/durations.js";
import { refreshForecast } from "../../functions/forecast/refreshForecast.js";
import { getDevelopmentPorts } from "../backend/addresses.js";
import { runCommand, waitForInterrupt } from "../backend/commandLifecycle.js";
import { seedBackend } from "../backend/seedBackend.js";
import { startBackend } from "../backend/startBackend.js";
import {
  createLinePrinter,
  printEmulatorLine,
  printMail,
  printNotification,
  printReadySummary,
} from "./devConsole.js";
import { startExpoServer } from "./expoServer.js";
import { getLanHost, openLanPorts } from "./lanAccess.js";

await runCommand(async (addCleanup) => {
  const { values: options } = parseArgs({
    options: { lan: { type: "boolean" } },
  });
  const lanHost = options.lan ? getLanHost() : undefined;
  const ports = getDevelopmentPorts();

  console.log("Starting the Firebase emulators and the stand-in servers…");
  const backend = await startBackend({
    host: lanHost,
    ports,
    shouldWatchFunctions: true,
    onLogLine: printEmulatorLine,
    onMail: printMail,
    onNotification: printNotification,
  });
  addCleanup(backend.close);
  if (lanHost) await openLanPorts(lanHost, ports);

  console.log("Seeding a season of content…");
  await seedBackend(backend);
  // The Functions emulator does not run schedules.
  setInterval(() => refreshForecast.run({}).catch(console.error), HOUR_MS);

  console.log("Starting Expo…");
  const expoServers = await Promise.all([
    startExpoServer({
      projectDirectory: "dev",
      port: ports.phoneBundler,
      lanHost,
      onLogLine: createLinePrinter("phone"),
    }),
    startExpoServer({
      projectDirectory: "dev/preview",
      port: ports.preview,
      onLogLine: createLinePrinter("preview"),
    }),
  ]);
  expoServers.forEach((server) => addCleanup(server.close));

  printReadySummary(backend);
  await waitForInterrupt();
});
