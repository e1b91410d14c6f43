import { screen } from "@testing-library/react-native";
import { readCollection } from "../support/database";
import { listDocumentUris } from "../support/mocks/expo-file-system";
import { setEncodedBytes } from "../support/mocks/expo-image-manipulator";
import { pickLibraryPhoto, uploadLibraryPhoto } from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import { createPaddedJpeg } from "../support/testImages";
import { listUserKeys } from "../support/testPhotos";

let user;
let bytes;

beforeEach(async () => {
  user = await createTestUser();
  bytes = await createPaddedJpeg(11_000_000);
  await renderApp({ user, location: "/gallery" });
});

test('an 11 MB file that cannot be reduced gives "Photo too large", and nothing is stored', async () => {
  setEncodedBytes(bytes);

  await pickLibraryPhoto(bytes);

  expect(await screen.findByText("Photo too large")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Upload" })).toBeDisabled();
  expect(await readCollection("photos")).toEqual([]);
  expect(await listUserKeys(user)).toEqual([]);
  expect(listDocumentUris()).toEqual([]);
});

test("an 11 MB file that can be reduced is uploaded", async () => {
  await uploadLibraryPhoto({ bytes });

  expect(await screen.findByText("Awaiting approval")).toBeOnTheScreen();
});
