import { screen } from "@testing-library/react-native";
import { updateDocument, waitForDocument } from "../support/database";
import {
  listDocumentUris,
  sendUploadRequest,
} from "../support/mocks/expo-file-system";
import { setPickedImage } from "../support/mocks/expo-image-picker";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import { createJpeg, createPng } from "../support/testImages";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe("the avatar picker", () => {
  async function pickAvatar(bytes) {
    await setPickedImage(bytes);
    await pressButton("Change profile photo");
    await pressButton("Choose from library");
  }

  function waitForAvatarUrl(expectedUrl) {
    return waitForDocument(`users/${user.id}`, { avatarUrl: expectedUrl });
  }

  test("queues a photo offline and saves it on reconnecting", async () => {
    const app = await renderApp({
      user,
      location: "/profile",
      isOffline: true,
    });

    await pickAvatar(await createJpeg());
    expect(await screen.findByText("Saving photo")).toBeOnTheScreen();
    await app.reconnect();

    await waitForAvatarUrl(expect.stringContaining("/avatars/"));
  });

  test("transfers only the last of the photos picked offline", async () => {
    const app = await renderApp({
      user,
      location: "/profile",
      isOffline: true,
    });
    await pickAvatar(await createJpeg());
    await screen.findByText("Saving photo");
    const [firstUri] = listDocumentUris();
    await pickAvatar(await createJpeg());
    await waitUntil(() => expect(listDocumentUris()).not.toContain(firstUri));

    await app.reconnect();

    await waitForAvatarUrl(expect.stringContaining("/avatars/"));
    expect(sendUploadRequest).toHaveBeenCalledTimes(1);
  });

  test("refuses a PNG", async () => {
    await renderApp({ user, location: "/profile" });

    await pickAvatar(await createPng());

    expect(
      await screen.findByText("Only JPEG and HEIC photos can be added."),
    ).toBeOnTheScreen();
  });

  test("removes the avatar", async () => {
    await updateDocument(`users/${user.id}`, {
      avatarKey: "media/test/avatar.jpg",
      avatarUrl: "https://media.glendi.test/media/test/avatar.jpg",
    });
    await renderApp({ user, location: "/profile" });

    await pressButton("Change profile photo");
    await pressButton("Remove photo");

    await waitForAvatarUrl(null);
  });
});
