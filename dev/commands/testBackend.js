import { getTestPorts } from "../backend/addresses.js";
import { runCommand, waitForInterrupt } from "../backend/commandLifecycle.js";
import { startBackend } from "../backend/startBackend.js";

await runCommand(async (addCleanup) => {
  const backend = await startBackend({
    ports: getTestPorts(1),
    onLogLine: console.log,
  });
  addCleanup(backend.close);
  console.log(
    'The test backend is ready for "npx jest --runInBand <pattern>". Ctrl-C stops it.',
  );
  await waitForInterrupt();
});
