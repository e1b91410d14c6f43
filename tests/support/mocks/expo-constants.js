import appSettings from "../../../dev/appSettings.json";
import { buildObjectStoreUrl } from "../../../dev/backend/addresses";
import { APP_NAME, APP_SCHEME } from "../../../functions/domain/deployment";
import { BACKEND_PORTS } from "../backendPorts";

export const { AppOwnership, ExecutionEnvironment } =
  jest.requireActual("expo-constants");

export default {
  executionEnvironment: ExecutionEnvironment.Bare,
  expoConfig: {
    name: APP_NAME,
    scheme: APP_SCHEME,
    version: "1.0.0",
    extra: {
      ...appSettings,
      mediaBaseUrl: buildObjectStoreUrl({ ports: BACKEND_PORTS }),
    },
  },
};
