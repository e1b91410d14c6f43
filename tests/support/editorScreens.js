import { fireEvent, screen, within } from "@testing-library/react-native";
import { readCollection } from "./database";
import { renderApp } from "./renderApp";
import { createTestUser } from "./testData";
import { pressButton } from "./userActions";
import { waitUntil } from "./waitUntil";

/** Renders the app at `location` for a new editor, who is returned as `editor`. */
export async function renderEditorApp(location) {
  const editor = await createTestUser({ role: "editor" });
  return Object.assign(await renderApp({ user: editor, location }), { editor });
}

export async function enterFieldTexts(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Presses each of `names` in turn, waiting for it to appear. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Presses a chip of a ChoiceField. `role` is "radio" or "checkbox". */
export async function selectChoice(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pressDialogButton(name) {
  await fireEvent.press(
    within(await screen.findByTestId("confirm-dialog")).getByRole("button", {
      name,
    }),
  );
}

export function waitForPathname(app, expectedPathname) {
  return waitUntil(() => expect(app.getPathname()).toBe(expectedPathname));
}

/** Waits until the live documents of `collectionName`, sorted by `sortFieldName`, match `expectedDocuments`. */
export function waitForStoredContent(
  collectionName,
  expectedDocuments,
  sortFieldName = "updatedAt",
) {
  return waitUntil(async () => {
    const documents = (await readCollection(collectionName))
      .filter(({ deletedAt }) => !deletedAt)
      .sort((first, second) => first[sortFieldName] - second[sortFieldName]);
    expect(documents).toMatchObject(expectedDocuments);
    return documents;
  });
}
