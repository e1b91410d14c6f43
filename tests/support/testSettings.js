import { addTestCleanup } from "./testCleanup";

/** Replaces the server setting `name` for in-process handlers, until the test ends or the result is called. */
export function overrideSetting(name, value) {
  const originalValue = process.env[name];
  function restoreSetting() {
    process.env[name] = originalValue;
  }
  process.env[name] = value;
  addTestCleanup(restoreSetting);
  return restoreSetting;
}
