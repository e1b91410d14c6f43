import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import AppRoot from "../components/AppRoot";
import { createFirebaseClient } from "../lib/adapters/firebaseClient";
import { createPhoneServices } from "../lib/adapters/phoneServices";
import { buildObjectStoreUrl, getSiblingPorts } from "./backend/addresses";
import {
  connectToEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from "./backend/emulatorClient";
import { createFakePushGateway } from "./fakes/fakePushGateway";

// The backend runs on the computer that served this bundle.
const [host, bundlerPort] = Constants.expoConfig.hostUri.split(":");
const backendAddress = {
  host,
  ports: getSiblingPorts("phoneBundler", bundlerPort),
};

const services = {
  ...createPhoneServices({
    firebase: connectToEmulators(
      createFirebaseClient(EMULATOR_FIREBASE_OPTIONS),
      backendAddress,
    ),
    mediaBaseUrl: buildObjectStoreUrl(backendAddress),
  }),
  pushGateway: createFakePushGateway(),
};

registerRootComponent(() => <AppRoot services={services} />);
