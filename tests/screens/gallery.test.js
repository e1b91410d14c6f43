import { fireEvent, screen } from "@testing-library/react-native";
import { writeDocument } from "../support/database";
import {
  listImageKeys,
  listImages,
  waitForPhotoLabels,
} from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import { createNumberedPhotos, createTestPhoto } from "../support/testPhotos";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let user;

beforeEach(async () => {
  user = await createTestUser({ displayName: "Ana" });
});

describe("the gallery", () => {
  test("lists approved photos and the user's own unpublished ones", async () => {
    await createTestPhoto({ caption: "Approved", createdAt: 2000 });
    await createTestPhoto({
      caption: "Pending",
      createdAt: 3000,
      status: "pending",
      ownerId: user.id,
    });
    await createTestPhoto({
      caption: "Rejected",
      createdAt: 1000,
      status: "rejected",
      ownerId: user.id,
    });
    await createTestPhoto({ caption: "Another user's", status: "rejected" });

    await renderApp({ user, location: "/gallery" });

    await waitForPhotoLabels([
      "Photo: Pending, Awaiting approval",
      "Photo: Approved",
      "Photo: Rejected, Not approved",
    ]);
  });

  test("loads thumbnails and no full-size image", async () => {
    const [photo] = await createNumberedPhotos(1);

    await renderApp({ location: "/gallery" });

    await waitForPhotoLabels(["Photo: 1"]);
    expect(new Set(listImageKeys())).toEqual(new Set([photo.thumbnailKey]));
  });

  test.each(["/gallery", "/"])(
    "leaves a blocked user's photos out of %s",
    async (location) => {
      const [{ ownerId }] = await createNumberedPhotos(2);
      await writeDocument(`blocks/${user.id}_${ownerId}`, {
        blockerId: user.id,
        blockedId: ownerId,
        blockedName: "Ben",
      });

      await renderApp({ user, location });

      await waitForPhotoLabels(["Photo: 2"]);
    },
  );

  test("keeps its first page offline after a restart", async () => {
    await createNumberedPhotos(1);
    const app = await renderApp({ location: "/gallery" });
    await waitForPhotoLabels(["Photo: 1"]);

    await app.disconnect();
    await app.restart({ location: "/gallery" });

    expect(await screen.findByText(/Offline – last updated/)).toBeOnTheScreen();
    await waitForPhotoLabels(["Photo: 1"]);
  });

  test("loads a failed thumbnail again on reconnecting", async () => {
    const [photo] = await createNumberedPhotos(1);
    const app = await renderApp({ location: "/gallery" });
    await waitForPhotoLabels(["Photo: 1"]);
    await app.disconnect();
    await screen.findByText(/Offline – last updated/);
    for (const image of listImages()) {
      await fireEvent(image, "error", { nativeEvent: {} });
    }
    expect(listImageKeys()).toEqual([]);

    await app.reconnect();

    await waitUntil(() =>
      expect(listImageKeys()).toContain(photo.thumbnailKey),
    );
  });

  test("loads another page at the end of the grid, which the viewer shares", async () => {
    await createNumberedPhotos(30);
    await renderApp({ location: "/gallery" });
    await screen.findByRole("button", { name: "Photo: 1" });

    await fireEvent(screen.getByTestId("photo-grid"), "endReached");
    await pressButton("Photo: 1");

    expect(await screen.findByText("1 of 30")).toBeOnTheScreen();
  });
});

test("Home shows the latest six photos", async () => {
  await createNumberedPhotos(8);

  await renderApp();

  await waitForPhotoLabels([
    "Photo: 1",
    "Photo: 2",
    "Photo: 3",
    "Photo: 4",
    "Photo: 5",
    "Photo: 6",
  ]);
});

test("the viewer continues past Home's six photos", async () => {
  await createNumberedPhotos(8);
  await renderApp();

  await pressButton("Photo: 6");

  expect(await screen.findByText("6 of 8")).toBeOnTheScreen();
});

test("My photos lists only the user's photos", async () => {
  await createNumberedPhotos(1);
  await createTestPhoto({ ownerId: user.id, caption: "Own" });

  await renderApp({ user, location: "/profile/photos" });

  await waitForPhotoLabels(["Photo: Own"]);
});
