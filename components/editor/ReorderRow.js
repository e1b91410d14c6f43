import { StyleSheet } from "react-native";
import AppText from "../AppText";
import CompactRow from "../CompactRow";
import RoundIconButton from "../RoundIconButton";

/** The row at `index` of a list that is being reordered. `onMove` receives the new index. */
export default function ReorderRow({ title, index, isLast, onMove }) {
  return (
    <CompactRow
      title={title}
      leading={
        <AppText variant="detailBold" color="accent">
          {index + 1}
        </AppText>
      }
      trailing={
        <>
          <RoundIconButton
            icon="push-outline"
            label={`Move ${title} to the top`}
            isDisabled={index === 0}
            onPress={() => onMove(0)}
          />
          <RoundIconButton
            icon="arrow-up"
            label={`Move ${title} up`}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <RoundIconButton
            icon="arrow-down"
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
  row: { minHeight: 64 },
});
