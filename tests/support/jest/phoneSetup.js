// These two modules must load before React and the libraries that they instrument.
import "../renderCounter";
import { resetLibraryMocks } from "./libraryMocks";

import { captureException } from "@sentry/react-native";
import { configure } from "@testing-library/react-native";
import { setErrorReporter } from "../../../lib/reportError";
import { installAppStateMock } from "../appState";
import { addTestCleanup } from "../testCleanup";
import { ASYNC_TIMEOUT_MS } from "../waitUntil";

Object.assign(globalThis, globalThis.networkGlobals);
configure({ asyncUtilTimeout: ASYNC_TIMEOUT_MS });
setErrorReporter(captureException);
globalThis.getReportedErrors = () =>
  captureException.mock.calls.map(([error]) => error);

beforeEach(() => {
  // Server responses update React state at times that no act() scope can cover.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  installAppStateMock();
  addTestCleanup(resetLibraryMocks);
});
