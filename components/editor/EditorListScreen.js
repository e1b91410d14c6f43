import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../lib/countLabels";
import { SPACING } from "../../lib/designTokens";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import EmptyListNotice from "../EmptyListNotice";
import GuideUnavailableNotice from "../guide/GuideUnavailableNotice";
import RoundIconButton from "../RoundIconButton";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import SkeletonList from "../SkeletonList";
import ConnectionNotice from "./ConnectionNotice";

// By default FlashList follows the first visible row, which would hide a row added or moved above it.
const DISABLED_POSITION_ANCHOR = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A list of `documents` from `collectionName`, each one `noun`. It returns to the top when `filterKey` changes.
 * `children` go in the header, and `emptyNotice` holds EmptyListNotice's props.
 */
export default function EditorListScreen({
  collectionName,
  title,
  noun,
  documents,
  filterKey,
  renderItem,
  emptyNotice,
  onCreate,
  footer,
  children,
}) {
  const { isLoading, syncedAt } = useGuideCollection(collectionName);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const header = (
    <ScreenHeader
      title={title}
      subtitle={syncedAt ? formatCount(documents.length, noun) : "Loading…"}
      actions={
        onCreate && (
          <RoundIconButton
            icon="add"
            variant="primary"
            label={`New ${noun}`}
            onPress={onCreate}
          />
        )
      }
    >
      {children}
      <ConnectionNotice />
    </ScreenHeader>
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <FlashList
          ref={listRef}
          data={documents}
          keyExtractor={(document) => document.id}
          renderItem={renderItem}
          ItemSeparatorComponent={RowSeparator}
          ListEmptyComponent={
            syncedAt ? (
              <EmptyListNotice {...emptyNotice} />
            ) : (
              <GuideUnavailableNotice />
            )
          }
          maintainVisibleContentPosition={DISABLED_POSITION_ANCHOR}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  separator: { height: SPACING.sm },
});
