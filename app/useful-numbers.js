import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";
import UsefulNumberList from "../components/usefulNumbers/UsefulNumberList";

export default function UsefulNumbersScreen() {
  return (
    <ScreenContainer
      header={
        <ScreenHeader title="Useful numbers" subtitle="Saved on your phone" />
      }
    >
      <UsefulNumberList />
    </ScreenContainer>
  );
}
