import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import {
  readCollection,
  readDocument,
  updateDocument,
  writeDocument,
} from "../support/database";
import {
  pressDialogButton,
  selectChoice,
  waitForPathname,
} from "../support/editorScreens";
import {
  listImageKeys,
  listPhotoLabels,
  submitPhotoFromOtherPhone,
  waitForPhotoLabels,
} from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import {
  createTestPhoto,
  downloadMedia,
  listUserKeys,
} from "../support/testPhotos";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let user;

/** Creates photos captioned "1", "2" and so on, from the newest to the oldest. */
function createNumberedPhotos(photoCount, fields) {
  const nowMs = Date.now();
  return Promise.all(
    Array.from({ length: photoCount }, (_, index) =>
      createTestPhoto({
        caption: String(index + 1),
        createdAt: nowMs - (index + 1) * 1000,
        ...fields,
      }),
    ),
  );
}

async function renderViewer(caption, options) {
  const app = await renderApp({ user, location: "/gallery", ...options });
  await pressButton(`Photo: ${caption}`);
  await findViewedPhoto(caption);
  return app;
}

function findViewedPhoto(caption) {
  return screen.findByRole("img", { name: `Photo: ${caption}` });
}

function performGesture(testId, event) {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map(
    (state) => ({ ...event, state }),
  );
  return act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function waitForScale(scale) {
  return waitUntil(() =>
    expect(
      getAnimatedStyle(screen.getByTestId("photo-page")).transform,
    ).toContainEqual({ scale }),
  );
}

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

  test("loads another page at the end of the grid, which the viewer shares", async () => {
    await createNumberedPhotos(30);
    await renderApp({ location: "/gallery" });
    await screen.findByRole("button", { name: "Photo: 1" });

    await fireEvent(screen.getByTestId("photo-grid"), "endReached");
    await pressButton("Photo: 1");

    expect(await screen.findByText("1 of 30")).toBeOnTheScreen();
  });
});

test("Home shows the latest six photos, and the viewer continues past them", async () => {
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

  await pressButton("Photo: 6");

  expect(await screen.findByText("6 of 8")).toBeOnTheScreen();
});

test("My photos lists only the user's photos, and deleting one offline removes it at once", async () => {
  await createNumberedPhotos(1);
  await submitPhotoFromOtherPhone(user, { caption: "Own", status: "approved" });
  const app = await renderViewer("Own", { location: "/profile/photos" });
  await app.disconnect();

  await pressButton("Delete photo");
  await pressDialogButton("Delete");

  await waitForPathname(app, "/profile/photos");
  await waitForPhotoLabels([]);
  await app.reconnect();
  await waitUntil(async () =>
    expect(await readCollection("photos")).toMatchObject([{ caption: "1" }]),
  );
  expect(await listUserKeys(user)).toEqual([]);
});

describe("the viewer", () => {
  let photos;

  beforeEach(async () => {
    photos = await createNumberedPhotos(3);
  });

  test("loads the full-size image of the open photo only", async () => {
    await renderViewer("2");

    expect(listImageKeys().filter((key) => key.endsWith(".jpg"))).toEqual([
      photos[1].objectKey,
    ]);
  });

  test("moves between photos by swipe and by button", async () => {
    await renderViewer("1");

    await performGesture("photo-pan", { translationX: -400, velocityX: 0 });
    expect(await findViewedPhoto("2")).toBeOnTheScreen();

    await pressButton("Next photo");
    expect(await findViewedPhoto("3")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next photo" })).toBeDisabled();
  });

  test("zooms by pinch, and then pans instead of swiping", async () => {
    await renderViewer("1");

    await performGesture("photo-pinch", { scale: 3 });
    await performGesture("photo-pan", { translationX: -400, velocityX: 0 });

    await waitForScale(3);
    expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  });

  test("zooms in and out by double tap", async () => {
    await renderViewer("1");

    await performGesture("photo-double-tap", { x: 100, y: 100 });
    await waitForScale(2.5);
    await performGesture("photo-double-tap", { x: 100, y: 100 });

    await waitForScale(1);
  });

  test("closes on a downward drag", async () => {
    const app = await renderViewer("1");

    await performGesture("photo-pan", { translationX: 0, translationY: 200 });

    await waitForPathname(app, "/gallery");
  });

  test("stays on its photo when a newer one is approved", async () => {
    await renderViewer("2");

    await createTestPhoto();

    expect(await screen.findByText("3 of 4")).toBeOnTheScreen();
    expect(await findViewedPhoto("2")).toBeOnTheScreen();
  });

  test("stops showing a photo that leaves the gallery", async () => {
    await renderViewer("1");

    await updateDocument(`photos/${photos[0].id}`, { status: "rejected" });

    expect(await screen.findByText("Photo unavailable")).toBeOnTheScreen();
  });

  test("reports the photo in view", async () => {
    await renderViewer("1");
    await pressButton("Next photo");
    await findViewedPhoto("2");

    await pressButton("Report photo");
    await pressButton(/I.m in this photo/);

    await waitUntil(async () =>
      expect(await readCollection("reports")).toMatchObject([
        {
          targetType: "photo",
          reporterId: user.id,
          senderId: photos[1].ownerId,
        },
      ]),
    );
  });
});

describe("the photo queue", () => {
  let editor;

  async function renderQueue(photoCount) {
    const photos = await createNumberedPhotos(photoCount, {
      status: "pending",
      ownerId: user.id,
    });
    const app = await renderApp({ user: editor, location: "/editor/photos" });
    return { app, photos };
  }

  async function readStatuses(photos) {
    const documents = await Promise.all(
      photos.map(({ id }) => readDocument(`photos/${id}`)),
    );
    return documents.map(({ status }) => status);
  }

  beforeEach(async () => {
    editor = await createTestUser({ role: "editor" });
  });

  test("lists the oldest photo first", async () => {
    await renderQueue(2);

    await waitUntil(() =>
      expect(listPhotoLabels()).toEqual(["Photo: 2", "Photo: 1"]),
    );
  });

  test("rejects the selected photos after a confirmation", async () => {
    const { photos } = await renderQueue(3);

    await selectChoice("checkbox", "Select Photo: 1");
    await selectChoice("checkbox", "Select Photo: 3");
    await pressButton("Reject 2");
    await pressDialogButton("Reject");

    expect(await screen.findByText("2 photos rejected")).toBeOnTheScreen();
    expect(await readStatuses(photos)).toEqual([
      "rejected",
      "pending",
      "rejected",
    ]);
  });

  test("approves more photos than one call takes, but not one that arrived after the selection", async () => {
    await renderQueue(51);
    await pressButton("Select all");
    await createTestPhoto({ caption: "Unseen", status: "pending" });
    await screen.findByText("52 waiting for review");

    await pressButton("Approve 51");

    await waitForPhotoLabels(["Photo: Unseen"]);
  });

  test("says that a review needs a connection", async () => {
    const { app } = await renderQueue(1);
    await screen.findByText("Ana");
    await app.disconnect();

    await pressButton("Approve");

    expect(
      await screen.findByText("Couldn't approve the photo"),
    ).toBeOnTheScreen();
  });

  test("suspends a photo's owner", async () => {
    await renderQueue(1);

    await pressButton("Suspend Ana");
    await pressButton("For a week");

    expect(await screen.findByText("Suspended")).toBeOnTheScreen();
    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      suspendedUntil: expect.any(Number),
    });
  });

  test.each([
    ["/editor/photos", () => selectChoice("tab", "In the gallery")],
    ["/gallery", () => pressButton("Photo")],
  ])(
    "an editor unpublishes an approved photo from %s",
    async (location, openPhoto) => {
      const photo = await submitPhotoFromOtherPhone(user, {
        status: "approved",
      });
      await renderApp({ user: editor, location });

      await openPhoto();
      await pressButton("Take down");
      await pressDialogButton("Take down");

      expect(await screen.findByText("Photo taken down")).toBeOnTheScreen();
      expect(await readStatuses([photo])).toEqual(["rejected"]);
      expect(await downloadMedia(photo.objectKey)).toMatchObject({
        status: 404,
      });
    },
  );
});
