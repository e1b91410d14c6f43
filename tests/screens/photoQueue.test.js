import { screen } from "@testing-library/react-native";
import { readDocument } from "../support/database";
import {
  listPhotoLabels,
  submitPhotoFromOtherPhone,
  waitForPhotoLabels,
} from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import {
  createNumberedPhotos,
  createTestPhoto,
  downloadMedia,
} from "../support/testPhotos";
import {
  pressButton,
  pressDialogButton,
  selectChoice,
} from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let user;

beforeEach(async () => {
  user = await createTestUser({ displayName: "Ana" });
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
