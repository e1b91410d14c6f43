import { useBackNavigation } from "../lib/hooks/useBackNavigation";
import RoundIconButton from "./RoundIconButton";

export default function BackButton({
  isModal = false,
  onPress,
  ...buttonProps
}) {
  const navigateBack = useBackNavigation();

  return (
    <RoundIconButton
      icon={isModal ? "close" : "arrow-back"}
      label={isModal ? "Close" : "Back"}
      onPress={onPress ?? navigateBack}
      {...buttonProps}
    />
  );
}
