import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useState } from "react";
import * as v from "valibot";
import { displayNameSchema } from "../../functions/domain/profile";
import { useForm } from "../../lib/formHooks";
import { useProfileUpdate } from "../../lib/hooks/useProfileUpdate";
import BottomSheet from "../BottomSheet";
import MenuRow from "../MenuRow";
import PillButton from "../PillButton";
import DisplayNameField from "./DisplayNameField";

const resolver = standardSchemaResolver(
  v.object({ displayName: displayNameSchema }),
);

/** The form outlives its sheet, so that an accidental dismissal keeps the typed name. */
export default function DisplayNameRow({ displayName }) {
  const updateProfile = useProfileUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver,
    values: { displayName },
  });

  const submitForm = handleSubmit((fields) => {
    updateProfile(fields);
    setIsSheetOpen(false);
  });

  return (
    <>
      <MenuRow
        icon="person"
        title="Name"
        subtitle={displayName}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title="Change your name"
          footer={
            <PillButton label="Save name" size="large" onPress={submitForm} />
          }
          onDismiss={() => setIsSheetOpen(false)}
        >
          <DisplayNameField
            control={control}
            autoFocus
            onSubmitEditing={submitForm}
          />
        </BottomSheet>
      )}
    </>
  );
}
