const cleanups = [];

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function addTestCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runTestCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
