import { useDialConfirmation } from "../../lib/hooks/useDialConfirmation";
import AppIcon from "../AppIcon";
import AppText from "../AppText";
import MenuRow from "../MenuRow";

/** A longer number would squeeze the label on a narrow phone, so it goes beneath it. */
const MAX_TRAILING_PHONE_LENGTH = 5;

export default function PhoneNumberRow({ entry, icon, iconColor }) {
  const confirmAndDial = useDialConfirmation();
  const { label, phone, note } = entry;
  const isShortNumber = phone.length <= MAX_TRAILING_PHONE_LENGTH;

  return (
    <MenuRow
      icon={icon}
      iconColor={iconColor}
      title={label}
      subtitle={isShortNumber ? note : [phone, note].filter(Boolean).join("\n")}
      accessibilityLabel={`Call ${label}, ${phone}`}
      trailing={
        isShortNumber ? (
          <AppText variant="figure" color="accent">
            {phone}
          </AppText>
        ) : (
          <AppIcon name="call" color="accent" />
        )
      }
      onPress={() => confirmAndDial(entry)}
    />
  );
}
