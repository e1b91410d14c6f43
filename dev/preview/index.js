import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import AppRoot from "../../components/AppRoot";
import { createFirebaseClient } from "../../lib/adapters/firebaseClient";
import { createObjectMediaStore } from "../../lib/adapters/objectMediaStore";
import { buildObjectStoreUrl, getSiblingPorts } from "../backend/addresses";
import {
  connectToEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from "../backend/emulatorClient";
import { createFakeFileStore } from "../fakes/fakeFileStore";
import { createFakePushGateway } from "../fakes/fakePushGateway";
import { createFakeReminderScheduler } from "../fakes/fakeReminderScheduler";
import { storeLaunchState } from "../launchState";
import { applyBrowserAdjustments } from "./browserAdjustments";
import FakeDateTimeControl from "./FakeDateTimeControl";
import FakeMapCanvas from "./FakeMapCanvas";

applyBrowserAdjustments();

const backendAddress = {
  ports: getSiblingPorts("preview", globalThis.location.port),
};
const firebase = connectToEmulators(
  createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence),
  backendAddress,
);
const fileStore = createFakeFileStore();
const mediaBaseUrl = buildObjectStoreUrl(backendAddress);
const services = {
  firebase,
  fileStore,
  mediaBaseUrl,
  mediaStore: createObjectMediaStore({ firebase, fileStore, mediaBaseUrl }),
  pushGateway: createFakePushGateway(),
  reminderScheduler: createFakeReminderScheduler(),
  MapCanvas: FakeMapCanvas,
  DateTimeControl: FakeDateTimeControl,
};

async function startPreview() {
  // `npm run screenshots` sets this global to start as a test login.
  if (globalThis.previewLaunchState) {
    await storeLaunchState(firebase, globalThis.previewLaunchState);
  }
  registerRootComponent(() => <AppRoot services={services} />);
}

startPreview();
