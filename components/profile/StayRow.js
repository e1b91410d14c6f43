import { useRouter } from "expo-router";
import { CATEGORY_HUES } from "../../lib/designTokens";
import { useStay } from "../../lib/hooks/useStay";
import { formatStayRange } from "../../lib/timeLabels";
import MenuRow from "../MenuRow";

export default function StayRow() {
  const router = useRouter();
  const { stay } = useStay();

  return (
    <MenuRow
      icon="calendar"
      iconColor={CATEGORY_HUES.beach}
      title="Your stay"
      subtitle={stay ? formatStayRange(stay) : "Add your dates"}
      onPress={() => router.navigate("/stay")}
    />
  );
}
