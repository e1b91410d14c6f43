import PillButton from "../PillButton";

export default function CancelSignInButton({ onPress }) {
  return (
    <PillButton
      label="Continue as a guest"
      variant="outline"
      size="large"
      onPress={onPress}
    />
  );
}
