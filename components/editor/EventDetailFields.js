import { MAX_LENGTH } from "../../functions/domain/contentSchemas";
import ControlledField from "../ControlledField";
import TextField from "../TextField";
import ImageField from "./ImageField";
import TitleField from "./TitleField";
import UrlField from "./UrlField";
import VenueField from "./VenueField";

/** The fields that an event and a series share. `children` are the date and time fields. */
export default function EventDetailFields({ control, children }) {
  return (
    <>
      <TitleField control={control} name="title" label="Title" />
      <ControlledField
        control={control}
        name="venueId"
        component={VenueField}
      />
      {children}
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
        name="priceText"
        component={TextField}
        label="Price (optional)"
        placeholder="€15 with a drink"
        characterLimit={MAX_LENGTH.priceText}
      />
      <ControlledField
        control={control}
        name="bookingUrl"
        component={UrlField}
        label="Booking link (optional)"
      />
      <ControlledField
        control={control}
        name="imageUrl"
        component={ImageField}
        label="Image (optional)"
      />
    </>
  );
}
