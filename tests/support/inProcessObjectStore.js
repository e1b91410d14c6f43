import { startFakeObjectStore } from "../../dev/backend/fakeObjectStore";
import { addTestCleanup } from "./testCleanup";
import { overrideSetting } from "./testSettings";

/** Points in-process handlers at an empty object store that shares the clock of advanceClock, until the test ends. */
export async function startInProcessObjectStore() {
  const store = await startFakeObjectStore({
    host: "127.0.0.1",
    port: 0,
    region: process.env.OBJECT_STORE_REGION,
    accessKeyId: process.env.OBJECT_STORE_ACCESS_KEY_ID,
    secretAccessKey: process.env.OBJECT_STORE_SECRET_ACCESS_KEY,
  });
  addTestCleanup(store.close);
  overrideSetting("OBJECT_STORE_URL", store.url);
}
