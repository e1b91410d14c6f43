import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import EmptyListNotice from "../../components/EmptyListNotice";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { useSession } from "../../lib/contexts/SessionContext";
import { usePalette } from "../../lib/hooks/usePalette";

/** Guards every editor route. The callables check the role again, so this only hides the screens. */
export default function EditorStackLayout() {
  const { isEditor } = useSession();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();

  if (!isEditor) {
    return (
      <ScreenContainer header={<ScreenHeader title="Editor" />}>
        <EmptyListNotice
          size="large"
          icon="lock-closed"
          title="Editors only"
          message="This part of Glendi is for the team that runs the guide."
        />
      </ScreenContainer>
    );
  }
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: palette.page },
        animation: isMotionReduced ? "fade" : "default",
      }}
    />
  );
}
