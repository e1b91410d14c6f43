import { selectionAsync } from "expo-haptics";
import { StyleSheet } from "react-native";
import { useEventAttendance } from "../../lib/hooks/useAttendance";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import { reportError } from "../../lib/reportError";
import AppText from "../AppText";
import PillButton from "../PillButton";
import StickyBar from "../StickyBar";

const ATTEND_BUTTON_PROPS = { label: "I'm going", icon: "add-circle-outline" };
const WITHDRAW_BUTTON_PROPS = {
  label: "You're going",
  icon: "checkmark-circle",
  variant: "success",
  accessibilityHint: "Removes this event from your plan",
};

export default function AttendanceBar({ event, isAttendable }) {
  const { isAttending, attendeeCount, setAttendance } =
    useEventAttendance(event);

  function changeAttendance(shouldAttend) {
    // After a sign-in, the event may have been cancelled, or the account may already attend it.
    if (isAttendable && shouldAttend !== isAttending) {
      selectionAsync().catch(reportError);
      setAttendance({ isAttending: shouldAttend });
    }
  }

  const attendEvent = useSignInGate("attendEvent", () =>
    changeAttendance(true),
  );

  return (
    <StickyBar>
      <AppText
        testID="attendee-count"
        aria-live="polite"
        variant="tabTitle"
        color="accent"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {attendeeCount}
        <AppText
          variant="input"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
        >
          {" going"}
        </AppText>
      </AppText>
      <PillButton
        {...(isAttending && isAttendable
          ? WITHDRAW_BUTTON_PROPS
          : ATTEND_BUTTON_PROPS)}
        isDisabled={!isAttendable}
        onPress={isAttending ? () => changeAttendance(false) : attendEvent}
        style={styles.button}
      />
    </StickyBar>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 88 },
  button: { flex: 1 },
});
