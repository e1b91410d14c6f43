import { StyleSheet, View } from "react-native";
import { addCalendarDays } from "../../functions/domain/calendarDate";
import { SPACING } from "../../lib/designTokens";
import { useWatch } from "../../lib/formHooks";
import ControlledField from "../ControlledField";
import DateField from "../DateField";

const TYPICAL_NIGHT_COUNT = 7;

/** The `stayStart` and `stayEnd` fields of the form that `control` belongs to. */
export default function StayDateFields({ control }) {
  const stayStart = useWatch({ control, name: "stayStart" });

  return (
    <View style={styles.fields}>
      <ControlledField
        control={control}
        name="stayStart"
        rules={{ deps: "stayEnd" }}
        component={DateField}
        label="Arrive"
        style={styles.field}
      />
      <ControlledField
        control={control}
        name="stayEnd"
        rules={{ deps: "stayStart" }}
        component={DateField}
        label="Leave"
        minimumDate={stayStart ?? undefined}
        initialDate={
          stayStart && addCalendarDays(stayStart, TYPICAL_NIGHT_COUNT)
        }
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: 130 },
});
