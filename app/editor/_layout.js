import { Stack } from "expo-router";
import EmptyListNotice from "../../components/EmptyListNotice";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { useSession } from "../../lib/contexts/SessionContext";
import { useStackScreenOptions } from "../../lib/hooks/useStackScreenOptions";

/** Guards every editor route. The callables check the role again, so this only hides the screens. */
export default function EditorStackLayout() {
  const { isEditor } = useSession();
  const screenOptions = useStackScreenOptions();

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
  return <Stack screenOptions={screenOptions} />;
}
