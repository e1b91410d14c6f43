import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { StyleSheet } from "react-native";
import * as v from "valibot";
import { termsTextSchema } from "../../functions/domain/blockedTerms";
import { addBlockedTerms } from "../../lib/api/moderation";
import { useServices } from "../../lib/contexts/ServicesContext";
import { SPACING } from "../../lib/designTokens";
import { useForm } from "../../lib/formHooks";
import { useServerAction } from "../../lib/hooks/useServerAction";
import ControlledField from "../ControlledField";
import PillButton from "../PillButton";
import TextField from "../TextField";

// `raw` submits the text as typed, because the callable parses it with the same schema.
const resolver = standardSchemaResolver(
  v.object({ termsText: termsTextSchema }),
  undefined,
  { raw: true },
);

export default function BlockedTermForm() {
  const { firebase } = useServices();
  const { runAction, isPending } = useServerAction();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { termsText: "" },
  });

  const submitTerms = handleSubmit(async ({ termsText }) => {
    const isSaved = await runAction(
      () => addBlockedTerms(firebase, termsText),
      {
        successTitle: "Added to the list",
        failureTitle: "Couldn't add to the list",
      },
    );
    if (isSaved) {
      reset();
    }
  });

  return (
    <ControlledField
      control={control}
      name="termsText"
      component={TextField}
      label="Word or phrase"
      hint="Whole words only. Separate terms with commas."
      style={styles.field}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={submitTerms}
      trailing={
        <PillButton
          label="Block"
          size="small"
          isBusy={isPending}
          onPress={submitTerms}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ field: { marginTop: SPACING.sm } });
