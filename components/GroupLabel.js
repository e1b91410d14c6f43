import AppText from "./AppText";

/** The letter-spaced capitals above a group. */
export default function GroupLabel(textProps) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="secondaryText"
      {...textProps}
    />
  );
}
