import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../lib/countLabels";
import { SPACING } from "../../lib/designTokens";
import EmptyListNotice from "../EmptyListNotice";
import PillButton from "../PillButton";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import SkeletonList from "../SkeletonList";
import ConnectionNotice from "./ConnectionNotice";

// By default FlashList follows the first visible row, which would hide a row added or moved above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A list of `documents`, each one `noun`. `children` go in the header; `emptyNotice` holds EmptyListNotice's props. */
export default function EditorListScreen({
  title,
  noun,
  documents,
  isLoading,
  renderItem,
  emptyNotice,
  onCreate,
  footer,
  children,
}) {
  const header = (
    <ScreenHeader
      title={title}
      subtitle={isLoading ? "Loading…" : formatCount(documents.length, noun)}
      actions={
        onCreate && (
          <PillButton
            label="New"
            accessibilityLabel={`New ${noun}`}
            icon="add"
            size="small"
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
          data={documents}
          keyExtractor={(document) => document.id}
          renderItem={renderItem}
          ItemSeparatorComponent={RowSeparator}
          ListEmptyComponent={<EmptyListNotice {...emptyNotice} />}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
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
