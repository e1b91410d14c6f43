import { FUNCTIONS_REGION } from "../../functions/domain/deployment.js";
import { buildObjectStoreUrl, LOOPBACK_HOST, PROJECT_ID } from "./addresses.js";

/** Returns the functions' settings for the stand-in servers on `ports`. A phone reaches the backend at `host`. */
export function buildServerSettings({ host, ports }) {
  const objectStoreUrl = buildObjectStoreUrl({ host, ports });
  return {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: "Glendi <hello@glendi.example>",
    SIGN_IN_PAGE_URL: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/serveSignInPage`,
    SIGN_IN_HASH_KEY: "development-sign-in-hash-key",
    SUPPORT_EMAIL: "support@glendi.example",
    FORECAST_URL: `http://${LOOPBACK_HOST}:${ports.forecast}/v1/forecast`,
    PUSH_RELAY_URL: `http://${LOOPBACK_HOST}:${ports.pushRelay}`,
    PUSH_RELAY_TOKEN: "development-push-relay-token",
    OBJECT_STORE_URL: objectStoreUrl,
    OBJECT_STORE_REGION: "eu-central-1",
    OBJECT_STORE_ACCESS_KEY_ID: "development-access-key",
    OBJECT_STORE_SECRET_ACCESS_KEY: "development-secret-key",
    MEDIA_BASE_URL: objectStoreUrl,
  };
}

/** Returns the environment in which firebase-admin and the handlers use the backend on `ports`. */
export function buildServerEnvironment({ host = LOOPBACK_HOST, ports }) {
  return {
    ...buildServerSettings({ host, ports }),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK_HOST}:${ports.hub}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: "none",
  };
}
