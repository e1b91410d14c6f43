import { readCollection } from "./database";
import { renderApp } from "./renderApp";
import { createTestEvent, createTestUser } from "./testData";
import { waitUntil } from "./waitUntil";

/** Renders the app at `location` for a new editor, who is returned as `editor`. */
export async function renderEditorApp(location) {
  const editor = await createTestUser({ role: "editor" });
  return Object.assign(await renderApp({ user: editor, location }), { editor });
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

export function createFoamParty(date, overrides) {
  return createTestEvent({
    title: "Foam party",
    startsAt: Date.parse(`${date}T23:00+03:00`),
    ...overrides,
  });
}

export function waitForStoredEvents(expectedEvents) {
  return waitForStoredContent("events", expectedEvents, "startsAt");
}
