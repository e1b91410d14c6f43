import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import MissingDocumentScreen from "../guide/MissingDocumentScreen";

/**
 * Renders the form `component` with `{ id, document, isNew }` for the route's `id`. The id "new" gives
 * a generated id, which every retry of the save reuses, and the document `copiedId` if there is one.
 */
export default function ContentFormLoader({
  collectionName,
  component: FormComponent,
}) {
  const { id, copiedId } = useLocalSearchParams();
  const syncState = useGuideCollection(collectionName);
  const [generatedId] = useState(() => randomUUID());
  const isNew = id === "new";
  const sourceId = isNew ? copiedId : id;

  // The last version is retained, so that a deletion does not unmount the form and its typed text.
  const currentDocument = syncState.documentsById.get(sourceId);
  const [lastDocument, setLastDocument] = useState(currentDocument);
  if (currentDocument && currentDocument !== lastDocument) {
    setLastDocument(currentDocument);
  }

  if (lastDocument || !sourceId) {
    return (
      <FormComponent
        id={isNew ? generatedId : id}
        document={lastDocument}
        isNew={isNew}
      />
    );
  }
  return (
    <MissingDocumentScreen
      title="Editor"
      noun="entry"
      syncState={syncState}
      listLabel="Back to Editor"
      listPath="/editor"
    />
  );
}
