import { refreshForecast } from "../../functions/forecast/refreshForecast.js";
import { connectAdminApp } from "./adminConnection.js";
import { runWithoutTriggers } from "./emulatorHub.js";
import { seedDatabase } from "./seed/seedDatabase.js";

/** Connects this process to the started `backend`, and writes the sample season and a forecast. */
export async function seedBackend(backend) {
  connectAdminApp(backend);
  await runWithoutTriggers(backend.ports, () =>
    seedDatabase({
      mediaBaseUrl: process.env.MEDIA_BASE_URL,
      nowMs: Date.now(),
    }),
  );
  await refreshForecast.run({});
}
