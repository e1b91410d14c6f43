import { createClientState } from "../../lib/offline/clientState";
import { SESSION_KEY, SETTINGS_KEY } from "../../lib/offline/storageKeys";
import {
  readStoredValue,
  writeDurableValue,
} from "../../lib/offline/storedValues";
import { createMemoryStorage } from "../support/memoryStorage";

jest.mock("../../lib/reportError");

describe("when the read of the settings fails at launch", () => {
  let storage;
  let clientState;

  beforeEach(async () => {
    storage = createMemoryStorage();
    await writeDurableValue(storage, SETTINGS_KEY, {
      accommodationLocation: { lat: 39.386, lon: 20.113 },
      appearance: "light",
    });
    await writeDurableValue(storage, SESSION_KEY, {
      userId: "ana",
      profile: {},
    });
    jest
      .spyOn(storage, "getItem")
      .mockRejectedValueOnce(new Error("database is locked"));
    clientState = createClientState({ services: {}, storage });
  });

  test("the session still loads", async () => {
    await clientState.loadState();

    expect(clientState.session.store.getState().userId).toBe("ana");
  });

  test("saving one setting keeps the other stored ones", async () => {
    await clientState.loadState();

    await clientState.localSettings.saveSetting("appearance", "dark");

    expect(await readStoredValue(storage, SETTINGS_KEY)).toMatchObject({
      accommodationLocation: { lat: 39.386, lon: 20.113 },
      appearance: "dark",
    });
  });
});
