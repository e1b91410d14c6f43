import { httpsCallable } from "firebase/functions";

/** The SDK's default of 70 s would hold an outbox for over a minute on a dead connection. */
const DEFAULT_TIMEOUT_MS = 20_000;

export async function callFunction(
  { functions },
  name,
  data,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  const result = await httpsCallable(functions, name, { timeout: timeoutMs })(
    data,
  );
  return result.data;
}
