import { useRouter } from "expo-router";
import NoticeBanner from "../NoticeBanner";

export default function StayOverNotice() {
  const router = useRouter();

  return (
    <NoticeBanner
      tone="accent"
      icon="airplane"
      title="Your stay is over"
      message="Coming back? Tell us when, and we'll show what's on."
      actionLabel="Set new dates"
      onActionPress={() => router.navigate("/stay")}
    />
  );
}
