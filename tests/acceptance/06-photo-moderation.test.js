import { screen } from "@testing-library/react-native";
import {
  reviewPhotos,
  subscribeToApprovedPhotos,
  subscribeToPendingPhotos,
} from "../../lib/api/photos";
import {
  submitPhotoFromOtherPhone,
  uploadLibraryPhoto,
  waitForPhotoLabels,
} from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { addTestCleanup } from "../support/testCleanup";
import { createTestClient } from "../support/testClient";
import { createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

// One app renders at a time, so each test shows one of the three phones, and SDK clients act as the others.
let owner;
let otherUser;
let editor;

/** Returns a function that waits until the listener's latest photos have `expectedCaptions`, and returns them. */
function observePhotos(subscribe) {
  let photos;
  addTestCleanup(
    subscribe({
      onData: (nextPhotos) => (photos = nextPhotos),
      onDisconnect: jest.fn(),
    }),
  );
  return async function waitForCaptions(expectedCaptions) {
    await waitUntil(() =>
      expect(photos.map(({ caption }) => caption)).toEqual(expectedCaptions),
    );
    return photos;
  };
}

async function observeGallery(user) {
  const { firebase } = await createTestClient(user);
  return observePhotos((observer) =>
    subscribeToApprovedPhotos(firebase, { limitCount: 24 }, observer),
  );
}

beforeEach(async () => {
  [owner, otherUser, editor] = await Promise.all([
    createTestUser({ displayName: "Ana" }),
    createTestUser(),
    createTestUser({ role: "editor" }),
  ]);
});

test("the owner sees an uploaded photo as awaiting approval until an editor approves it", async () => {
  const { firebase } = await createTestClient(editor);
  const waitForQueue = observePhotos((observer) =>
    subscribeToPendingPhotos(firebase, observer),
  );
  const waitForOtherGallery = await observeGallery(otherUser);
  await renderApp({ user: owner, location: "/gallery" });

  await uploadLibraryPhoto({ caption: "Foam party" });

  expect(await screen.findByText("Awaiting approval")).toBeOnTheScreen();
  const photos = await waitForQueue(["Foam party"]);
  await waitForOtherGallery([]);

  await reviewPhotos(firebase, { photos, status: "approved" });

  await waitForPhotoLabels(["Photo: Foam party"]);
  await waitForOtherGallery(["Foam party"]);
});

test("another user sees the photo only after its approval, without refreshing", async () => {
  const photo = await submitPhotoFromOtherPhone(owner, {
    caption: "Foam party",
  });
  const { firebase } = await createTestClient(editor);
  await renderApp({ user: otherUser, location: "/gallery" });
  expect(await screen.findByText("No photos yet")).toBeOnTheScreen();

  await reviewPhotos(firebase, { photos: [photo], status: "approved" });

  await waitForPhotoLabels(["Photo: Foam party"]);
});

test("the editor sees the photo in the queue, and approving it publishes it to guests", async () => {
  await submitPhotoFromOtherPhone(owner, { caption: "Foam party" });
  const waitForGuestGallery = await observeGallery(null);
  await renderApp({ user: editor, location: "/editor/photos" });
  await waitForPhotoLabels(["Photo: Foam party"]);
  expect(await screen.findByText("Ana")).toBeOnTheScreen();

  await pressButton("Approve");

  expect(await screen.findByText("No photos waiting")).toBeOnTheScreen();
  await waitForGuestGallery(["Foam party"]);
});
