// index.js imports this module first: options apply only to functions defined after they are set.
import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";
import { FUNCTIONS_REGION } from "./domain/deployment.js";

initializeApp();

setGlobalOptions({
  region: FUNCTIONS_REGION,
  maxInstances: 10,
  secrets: [
    "SMTP_URL",
    "SIGN_IN_HASH_KEY",
    "PUSH_RELAY_TOKEN",
    "OBJECT_STORE_ACCESS_KEY_ID",
    "OBJECT_STORE_SECRET_ACCESS_KEY",
  ],
});
