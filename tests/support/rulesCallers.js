import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  deleteDoc,
  doc,
  getDoc,
  setDoc,
  setLogLevel,
  updateDoc,
} from "firebase/firestore";
import { BACKEND_PORTS } from "./backendPorts";

// Each name is also the caller's user id. "deleted" has a valid token but no profile.
const ROLES_BY_USER_ID = {
  owner: "holidaymaker",
  other: "holidaymaker",
  editor: "editor",
};
export const ALL_CALLERS = ["guest", "owner", "other", "editor", "deleted"];

const clientsByCaller = new Map();
let environment;

export function seedDocument(path, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields),
  );
}

/** Registers the hooks of a rules test file. It uses a project of its own, in which no trigger runs. */
export function setUpRulesTests() {
  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: "demo-glendi-rules",
      firestore: {
        host: "127.0.0.1",
        port: BACKEND_PORTS.firestore,
        rules: readFileSync("firestore.rules", "utf8"),
      },
    });
    for (const caller of ALL_CALLERS) {
      const context =
        caller === "guest"
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      clientsByCaller.set(caller, { firestore: context.firestore() });
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    const profile = {
      displayName: "Ana",
      stayStart: null,
      stayEnd: null,
      allowContact: false,
    };
    await Promise.all(
      Object.entries(ROLES_BY_USER_ID).map(([userId, role]) =>
        seedDocument(`users/${userId}`, { ...profile, role }),
      ),
    );
  });

  afterAll(() => environment.cleanup());
}

/** Runs `sendRequest(firebase, caller)` as each of ALL_CALLERS, and returns those whom the rules allowed. */
export async function getAllowedCallers(sendRequest) {
  const results = await Promise.allSettled(
    ALL_CALLERS.map((caller) =>
      sendRequest(clientsByCaller.get(caller), caller),
    ),
  );
  const unexpectedResult = results.find(
    ({ status, reason }) =>
      status === "rejected" && reason.code !== "permission-denied",
  );
  if (unexpectedResult) {
    throw unexpectedResult.reason;
  }
  return ALL_CALLERS.filter(
    (caller, index) => results[index].status === "fulfilled",
  );
}

/** Returns the callers who may open the app's listener `subscribe(firebase, ...queryArguments, observer)`. */
export function getAllowedListeners(subscribe, ...queryArguments) {
  return getAllowedCallers((firebase) => {
    let unsubscribe;
    return new Promise((resolve, reject) => {
      unsubscribe = subscribe(firebase, ...queryArguments, {
        onData: resolve,
        onDisconnect: (error) => error && reject(error),
      });
    }).finally(() => unsubscribe());
  });
}

export function getAllowedReaders(path) {
  return getAllowedCallers(({ firestore }) => getDoc(doc(firestore, path)));
}

/** Returns the callers who may create the absent document at `path` with `fields`, or then update or delete it. */
export async function getAllowedWriters(path, fields) {
  const creators = await getAllowedCallers(({ firestore }) =>
    setDoc(doc(firestore, path), fields),
  );
  await seedDocument(path, fields);
  return [
    ...creators,
    ...(await getAllowedCallers(({ firestore }) =>
      updateDoc(doc(firestore, path), fields),
    )),
    ...(await getAllowedCallers(({ firestore }) =>
      deleteDoc(doc(firestore, path)),
    )),
  ];
}
