import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { deleteAuthUser } from "../../functions/auth/authUsers";
import { startAccountDeletion } from "../../functions/users/accountDeletions";
import * as accountApi from "../../lib/api/account";
import { buildOutboxKey, SETTINGS_KEY } from "../../lib/offline/storageKeys";
import { readStoredValue } from "../../lib/offline/storedValues";
import { signOutOnScreen } from "../support/accountActions";
import {
  listCacheUris,
  listDocumentUris,
  sendUploadRequest,
} from "../support/mocks/expo-file-system";
import {
  uploadLibraryPhoto,
  waitForStoredPhoto,
} from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import { pressButton, pressDialogButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let user;
let app;

async function requestDeletion() {
  await app.navigate("/profile/delete-account");
  await pressButton("Delete my account");
  await pressDialogButton("Delete");
}

function waitForSettings(expectedSettings) {
  return waitUntil(async () =>
    expect(await readStoredValue(AsyncStorage, SETTINGS_KEY)).toMatchObject(
      expectedSettings,
    ),
  );
}

beforeEach(async () => {
  user = await createTestUser();
  app = await renderApp({
    user,
    location: "/gallery",
    localSettings: { guestDisplayName: "Zenobia" },
  });
});

test("removes the cached copies of picked photos, which hold their location", async () => {
  await uploadLibraryPhoto();
  await waitForStoredPhoto();
  expect(listCacheUris()).toHaveLength(2);

  await requestDeletion();

  await waitUntil(() => expect(listCacheUris()).toEqual([]));
});

test("clears the phone at the next launch if the app was closed during the request", async () => {
  sendUploadRequest.mockRejectedValue(new Error("Connection refused"));
  await uploadLibraryPhoto();
  jest
    .spyOn(accountApi, "deleteUserAccount")
    .mockReturnValue(new Promise(() => {}));
  await requestDeletion();
  await waitForSettings({ deletingUserId: user.id });

  await app.restart({ onClosed: () => deleteAuthUser(user.id) });

  await waitForSettings({ guestDisplayName: "", deletingUserId: null });
  expect(
    await AsyncStorage.getItem(buildOutboxKey(user.id, "uploads")),
  ).toBeNull();
  expect(listDocumentUris()).toEqual([]);
});

describe("after a request that got no response", () => {
  beforeEach(async () => {
    await app.disconnect();
    await requestDeletion();
    await screen.findByText("Couldn't delete your account");
    await app.restart();
  });

  test("clears the phone if the server did delete the account", async () => {
    await startAccountDeletion(user.id, { shouldDeleteMessages: false });

    await app.reconnect();

    await waitForSettings({ guestDisplayName: "", deletingUserId: null });
  });

  test("keeps the phone's settings on a sign-out", async () => {
    await signOutOnScreen(app);

    await waitForSettings({
      guestDisplayName: "Zenobia",
      deletingUserId: null,
    });
  });
});
