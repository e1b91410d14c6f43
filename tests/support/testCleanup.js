const cleanups = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function addTestCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runTestCleanups() {
  if (cleanups.length === 0) return;
  try {
    await cleanups.pop()();
  } finally {
    await runTestCleanups();
  }
}
