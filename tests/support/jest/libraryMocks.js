import { readdirSync } from "node:fs";
import path from "node:path";
import "react-native-gesture-handler/jestSetup";

const MOCK_DIRECTORY = path.resolve(__dirname, "../mocks");
const loadedMocks = new Set();

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
require("@shopify/flash-list/jestSetup");

// The path of each file in MOCK_DIRECTORY is the name of the module that it replaces.
for (const fileName of readdirSync(MOCK_DIRECTORY, { recursive: true })) {
  if (!fileName.endsWith(".js")) continue;
  jest.doMock(fileName.replace(/\.js$/, ""), () => {
    const libraryMock = require(path.join(MOCK_DIRECTORY, fileName));
    loadedMocks.add(libraryMock);
    return libraryMock;
  });
}

export async function resetLibraryMocks() {
  for (const libraryMock of loadedMocks) await libraryMock.resetMock?.();
}
