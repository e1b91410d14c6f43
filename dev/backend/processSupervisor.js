import { once } from "node:events";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";

/**
 * Resolves with `{ close }` once `childProcess` prints `readyText`, and passes its later output to `onLogLine`.
 * Rejects with the output so far if the process exits or prints `failureText` first.
 */
export async function superviseProcess(
  childProcess,
  { name, readyText, failureText, onLogLine },
) {
  const exitPromise = once(childProcess, "exit");
  const startupLines = [];
  let isReady = false;

  function interruptProcess() {
    if (!childProcess.killed) childProcess.kill("SIGINT");
  }

  async function stopProcess() {
    process.off("exit", interruptProcess);
    interruptProcess();
    await exitPromise;
  }

  process.on("exit", interruptProcess);
  const startupPromise = new Promise((resolve) => {
    function handleLine(rawLine) {
      const line = stripVTControlCharacters(rawLine);
      if (childProcess.killed) return;
      if (isReady) {
        onLogLine?.(line);
        return;
      }
      startupLines.push(line);
      if (failureText && line.includes(failureText)) resolve(false);
      if (line.includes(readyText)) resolve(true);
    }
    createInterface({ input: childProcess.stdout }).on("line", handleLine);
    createInterface({ input: childProcess.stderr }).on("line", handleLine);
  });

  isReady = await Promise.race([startupPromise, exitPromise.then(() => false)]);
  if (!isReady) {
    await stopProcess();
    throw new Error(`${name} did not start:\n${startupLines.join("\n")}`);
  }
  childProcess.on("exit", (exitCode) => {
    if (!childProcess.killed && exitCode)
      console.error(`${name} stopped with exit code ${exitCode}`);
  });
  return { close: stopProcess };
}
