import { useRouter } from "expo-router";
import CompactRow from "../../../components/CompactRow";
import EditorListScreen from "../../../components/editor/EditorListScreen";
import IconTile from "../../../components/IconTile";
import {
  hasAnnouncementExpired,
  sortAnnouncements,
} from "../../../lib/announcements";
import { useCurrentTime } from "../../../lib/hooks/useCurrentTime";
import { useGuideCollection } from "../../../lib/hooks/useGuideCollection";
import { formatResortDateTime } from "../../../lib/timeLabels";

const EMPTY_NOTICE = {
  icon: "megaphone",
  title: "No announcements",
  message: "Tap + to put a short notice on everyone's Home screen.",
};

function EditorAnnouncementRow({ announcement }) {
  const router = useRouter();
  const hasExpired = hasAnnouncementExpired(announcement, useCurrentTime());

  return (
    <CompactRow
      title={announcement.text}
      subtitle={`${hasExpired ? "Ended" : "On Home until"} ${formatResortDateTime(announcement.expiresAt)}`}
      leading={
        <IconTile
          icon="megaphone"
          color={hasExpired ? "secondaryText" : "accent"}
        />
      }
      onPress={() =>
        router.navigate(`/editor/announcements/${announcement.id}`)
      }
    />
  );
}

export default function EditorAnnouncementListScreen() {
  const router = useRouter();
  const { documents } = useGuideCollection("announcements");

  return (
    <EditorListScreen
      collectionName="announcements"
      title="Announcements"
      noun="announcement"
      documents={sortAnnouncements(documents)}
      renderItem={({ item }) => <EditorAnnouncementRow announcement={item} />}
      emptyNotice={EMPTY_NOTICE}
      onCreate={() => router.navigate("/editor/announcements/new")}
    />
  );
}
