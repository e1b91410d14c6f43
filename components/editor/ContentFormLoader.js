import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import EmptyListNotice from "../EmptyListNotice";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import SkeletonList from "../SkeletonList";
import ConnectionNotice from "./ConnectionNotice";

/**
 * Renders the form `component` with `{ id, document, isNew }` for the route's `id`. The id "new" gives
 * a generated id, which every retry of the save reuses, and the document `copiedId` if there is one.
 */
export default function ContentFormLoader({
  collectionName,
  component: FormComponent,
}) {
  const { id, copiedId } = useLocalSearchParams();
  const { documentsById, isLoading } = useGuideCollection(collectionName);
  const [generatedId] = useState(() => randomUUID());
  const isNew = id === "new";
  const sourceId = isNew ? copiedId : id;

  // The first version is retained, so that a deletion does not unmount the form and its typed text.
  const currentDocument = documentsById.get(sourceId);
  const [initialDocument, setInitialDocument] = useState(currentDocument);
  if (currentDocument && !initialDocument) {
    setInitialDocument(currentDocument);
  }

  if (initialDocument || !sourceId) {
    return (
      <FormComponent
        id={isNew ? generatedId : id}
        document={initialDocument}
        isNew={isNew}
      />
    );
  }
  return (
    <ScreenContainer
      header={
        <ScreenHeader title="Editor">
          <ConnectionNotice />
        </ScreenHeader>
      }
    >
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyListNotice
          size="large"
          icon="trash"
          title="Not in the guide"
          message="It may have been deleted. Go back and pick another."
        />
      )}
    </ScreenContainer>
  );
}
