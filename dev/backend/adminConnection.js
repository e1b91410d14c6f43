import { initializeApp } from "firebase-admin/app";
import { buildServerEnvironment } from "./serverEnvironment.js";

/** Points this process's default firebase-admin app, and any handler that it calls, at the backend on `ports`. */
export function connectAdminApp({ host, ports }) {
  Object.assign(process.env, buildServerEnvironment({ host, ports }));
  return initializeApp();
}
