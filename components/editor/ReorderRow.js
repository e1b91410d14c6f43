import { StyleSheet } from "react-native";
import { useIsNarrowWindow } from "../../lib/hooks/useIsNarrowWindow";
import AppText from "../AppText";
import CompactRow from "../CompactRow";
import RoundIconButton from "../RoundIconButton";

/** The row at `index` of a list that is being reordered. `onMove` receives the new index. */
export default function ReorderRow({ title, index, isLast, onMove }) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <CompactRow
      title={title}
      leading={
        !isNarrowWindow && (
          <AppText
            variant="detailBold"
            color="accent"
            align="center"
            style={styles.position}
          >
            {index + 1}
          </AppText>
        )
      }
      trailing={
        <>
          <RoundIconButton
            icon="play-skip-back"
            style={styles.moveToTopButton}
            label={`Move ${title} to the top`}
            isDisabled={index === 0}
            onPress={() => onMove(0)}
          />
          <RoundIconButton
            icon="caret-up"
            label={`Move ${title} up`}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <RoundIconButton
            icon="caret-down"
            label={`Move ${title} down`}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </>
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 16 },
  moveToTopButton: { transform: [{ rotate: "90deg" }] },
  row: { minHeight: 64 },
});
