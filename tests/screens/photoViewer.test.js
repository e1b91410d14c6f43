import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { readCollection, updateDocument } from "../support/database";
import {
  listImageKeys,
  submitPhotoFromOtherPhone,
  waitForPhotoLabels,
} from "../support/photoScreens";
import { renderApp, waitForPathname } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import {
  createNumberedPhotos,
  createTestPhoto,
  listUserKeys,
} from "../support/testPhotos";
import { pressButton, pressDialogButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let user;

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

  test("loads a photo again on request after a failure", async () => {
    await renderViewer("1");
    await fireEvent(await findViewedPhoto("1"), "error", { nativeEvent: {} });

    await pressButton("Try again");

    expect(await findViewedPhoto("1")).toBeOnTheScreen();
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

test("a link opens a photo that is older than the first page", async () => {
  const photos = await createNumberedPhotos(25);

  await renderApp({ location: `/gallery/${photos[24].id}` });

  expect(await findViewedPhoto("25")).toBeOnTheScreen();
});

test("deleting a photo offline removes it from My photos at once", async () => {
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
