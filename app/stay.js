import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { StyleSheet } from "react-native";
import * as v from "valibot";
import AppText from "../components/AppText";
import FormScrollView from "../components/FormScrollView";
import PillButton from "../components/PillButton";
import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";
import StayDateFields from "../components/stay/StayDateFields";
import StaySummary from "../components/stay/StaySummary";
import StickyBar from "../components/StickyBar";
import { hasBothDates, staySchema } from "../functions/domain/stay";
import { useForm, useFormState, useWatch } from "../lib/formHooks";
import { useFormExit } from "../lib/hooks/useFormExit";
import { useStay } from "../lib/hooks/useStay";

const resolver = standardSchemaResolver(staySchema);

export default function StayFormScreen() {
  const { stay, saveStay } = useStay();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: stay ?? { stayStart: null, stayEnd: null },
  });
  const draftStay = useWatch({ control });
  const isDraftComplete =
    hasBothDates(draftStay) && v.is(staySchema, draftStay);
  const { isDirty } = useFormState({ control });
  const closeForm = useFormExit(isDirty);

  function submitStay(nextStay) {
    saveStay(nextStay);
    closeForm();
  }

  const footer = (
    <StickyBar>
      {stay && (
        <PillButton
          label="Clear dates"
          variant="outline"
          onPress={() => submitStay(null)}
        />
      )}
      <PillButton
        label="Save dates"
        onPress={handleSubmit((dates) =>
          submitStay(hasBothDates(dates) ? dates : null),
        )}
        style={styles.saveButton}
      />
    </StickyBar>
  );

  return (
    <ScreenContainer
      header={<ScreenHeader isModal title="Your stay" />}
      footer={footer}
      hasMiniPlayer={false}
    >
      <FormScrollView>
        <AppText color="secondaryText">
          Tell us when you’re here, and we’ll show you what’s on in those dates.
        </AppText>
        <StayDateFields control={control} />
        {isDraftComplete && <StaySummary stay={draftStay} />}
      </FormScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
