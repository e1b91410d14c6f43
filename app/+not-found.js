import { router } from "expo-router";
import EmptyListNotice from "../components/EmptyListNotice";
import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";

const HOME_ACTION = {
  label: "Go to Home",
  onPress: () => router.dismissTo("/"),
};

export default function UnmatchedRouteScreen() {
  return (
    <ScreenContainer header={<ScreenHeader title="Glendi" />}>
      <EmptyListNotice
        size="large"
        icon="link"
        title="This link doesn't work"
        message="It may be incomplete, or need a newer version of the app."
        actions={[HOME_ACTION]}
      />
    </ScreenContainer>
  );
}
