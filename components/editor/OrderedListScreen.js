import { useState } from "react";
import { StyleSheet } from "react-native";
import { moveItem, sortByIdOrder } from "../../functions/domain/contentOrder";
import { reorderContent } from "../../lib/api/content";
import { useServices } from "../../lib/contexts/ServicesContext";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { useServerAction } from "../../lib/hooks/useServerAction";
import { useUnsavedChangesGuard } from "../../lib/hooks/useUnsavedChangesGuard";
import PillButton from "../PillButton";
import StickyBar from "../StickyBar";
import EditorListScreen from "./EditorListScreen";
import ReorderRow from "./ReorderRow";
import SaveBar from "./SaveBar";

/** An EditorListScreen for tracks or videos, whose order the editor can change and then save in one call. */
export default function OrderedListScreen({
  collectionName,
  renderItem,
  onCreate,
  ...listProps
}) {
  const { firebase } = useServices();
  const { runAction, isPending } = useServerAction();
  const { documents: unsortedDocuments } = useGuideCollection(collectionName);
  // Null unless the editor is reordering; empty until the first move.
  const [draftIds, setDraftIds] = useState(null);
  const isReordering = draftIds !== null;
  useUnsavedChangesGuard(isReordering && draftIds.length > 0);

  const documents = sortByIdOrder(unsortedDocuments, draftIds ?? []);
  const orderedIds = documents.map(({ id }) => id);

  async function saveOrder() {
    const isSaved = await runAction(
      () => reorderContent(firebase, { collectionName, orderedIds }),
      {
        successTitle: "Order saved",
        failureTitle: "Order not saved",
      },
    );
    if (isSaved) {
      setDraftIds(null);
    }
  }

  function renderReorderRow({ item, index }) {
    return (
      <ReorderRow
        title={item.title}
        index={index}
        isLast={index === orderedIds.length - 1}
        onMove={(toIndex) => setDraftIds(moveItem(orderedIds, index, toIndex))}
      />
    );
  }

  const footer = isReordering ? (
    <SaveBar
      saveLabel="Save order"
      isSaving={isPending}
      onSave={saveOrder}
      onCancel={() => setDraftIds(null)}
    />
  ) : (
    <StickyBar>
      <PillButton
        label="Change order"
        icon="swap-vertical"
        variant="outline"
        isDisabled={documents.length < 2}
        onPress={() => setDraftIds([])}
        style={styles.reorderButton}
      />
    </StickyBar>
  );

  return (
    <EditorListScreen
      collectionName={collectionName}
      documents={documents}
      renderItem={isReordering ? renderReorderRow : renderItem}
      onCreate={isReordering ? null : onCreate}
      footer={footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  reorderButton: { flex: 1 },
});
