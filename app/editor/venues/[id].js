import ChoiceField from "../../../components/ChoiceField";
import ControlledField from "../../../components/ControlledField";
import ContentFormLoader from "../../../components/editor/ContentFormLoader";
import CoordinatesField from "../../../components/editor/CoordinatesField";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import PhoneField from "../../../components/editor/PhoneField";
import TitleField from "../../../components/editor/TitleField";
import VenueImagesField from "../../../components/editor/VenueImagesField";
import SwitchRow from "../../../components/SwitchRow";
import TextField from "../../../components/TextField";
import { MAX_LENGTH } from "../../../functions/domain/contentSchemas";
import { formatCoordinates } from "../../../functions/domain/coordinates";
import { isFarFromResort } from "../../../functions/domain/geography";
import { RESORT } from "../../../functions/domain/resort";
import { useConfirmDialog } from "../../../lib/contexts/OverlayContext";
import { createVenueFormSchema } from "../../../lib/editor/formSchemas";
import { useContentActions } from "../../../lib/hooks/useContentActions";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";
import { VENUE_CATEGORY_OPTIONS } from "../../../lib/venueCategories";

const DISTANT_POINT_DIALOG = {
  icon: "warning",
  title: `Save a place far from ${RESORT.name}?`,
  message: "Its pin won't be anywhere near the resort on the map.",
  confirmLabel: "Save anyway",
  cancelLabel: "Check it",
};

function VenueForm({ id, document: venue, isNew }) {
  const requestConfirmation = useConfirmDialog();
  const { saveDocument, confirmAndDelete } = useContentActions("venues");
  const form = useEditorForm(createVenueFormSchema, {
    name: venue?.name ?? "",
    category: venue?.category ?? null,
    coordinatesText: venue ? formatCoordinates(venue) : "",
    description: venue?.description ?? "",
    hours: venue?.hours ?? "",
    phone: venue?.phone ?? "",
    imageUrls: venue?.imageUrls ?? [],
    featured: venue?.featured ?? false,
  });
  const { control } = form;

  async function saveVenue(fields) {
    if (
      isFarFromResort(fields) &&
      !(await requestConfirmation(DISTANT_POINT_DIALOG))
    ) {
      return false;
    }
    return saveDocument(id, fields);
  }

  return (
    <EditorFormScreen
      noun="place"
      isNew={isNew}
      form={form}
      onSave={saveVenue}
      onDelete={() => confirmAndDelete(id, { name: venue?.name })}
    >
      <TitleField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <ControlledField
        control={control}
        name="category"
        component={ChoiceField}
        label="Category"
        options={VENUE_CATEGORY_OPTIONS}
      />
      <ControlledField
        control={control}
        name="coordinatesText"
        component={CoordinatesField}
        label="Coordinates"
      />
      <ControlledField
        control={control}
        name="description"
        component={TextField}
        label="Description (optional)"
        multiline
        characterLimit={MAX_LENGTH.description}
      />
      <ControlledField
        control={control}
        name="hours"
        component={TextField}
        label="Opening hours (optional)"
        placeholder="Every day, 20:00 to 04:00"
        multiline
        characterLimit={MAX_LENGTH.hours}
      />
      <ControlledField
        control={control}
        name="phone"
        component={PhoneField}
        label="Phone (optional)"
      />
      <VenueImagesField form={form} />
      <ControlledField
        control={control}
        name="featured"
        component={SwitchRow}
        label="Featured"
        hint="Listed first in Places, and shown on Home."
      />
    </EditorFormScreen>
  );
}

export default function VenueFormScreen() {
  return <ContentFormLoader collectionName="venues" component={VenueForm} />;
}
