import { ScrollView, StyleSheet } from "react-native";
import ConnectionNotice from "../../components/editor/ConnectionNotice";
import EditorTileGrid from "../../components/editor/EditorTileGrid";
import QueueSummaryCard from "../../components/editor/QueueSummaryCard";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { RESORT } from "../../functions/domain/resort";
import { CATEGORY_HUES, SPACING } from "../../lib/designTokens";
import {
  usePendingPhotos,
  useReportGroups,
  useSuspensions,
} from "../../lib/hooks/useModerationData";

const GUIDE_TILES = [
  {
    label: "Events",
    icon: "calendar",
    color: "accent",
    path: "/editor/events",
  },
  {
    label: "Places",
    icon: "location",
    color: CATEGORY_HUES.beach,
    path: "/editor/venues",
  },
  {
    label: "Announcements",
    icon: "megaphone",
    color: CATEGORY_HUES.bar,
    path: "/editor/announcements",
  },
  {
    label: "Music",
    icon: "musical-notes",
    color: CATEGORY_HUES.club,
    path: "/editor/tracks",
  },
  {
    label: "Videos",
    icon: "videocam",
    color: CATEGORY_HUES.other,
    path: "/editor/videos",
  },
  {
    label: "Useful numbers",
    icon: "call",
    color: CATEGORY_HUES.excursion,
    path: "/editor/useful-numbers",
  },
];

const MODERATION_TILES = [
  { label: "Photos", icon: "images", color: "warning", path: "/editor/photos" },
  { label: "Reports", icon: "flag", color: "error", path: "/editor/reports" },
  {
    label: "Suspensions",
    icon: "ban",
    color: CATEGORY_HUES.club,
    path: "/editor/suspensions",
  },
  {
    label: "Blocked terms",
    icon: "funnel",
    color: CATEGORY_HUES.beach,
    path: "/editor/blocked-terms",
  },
];

export default function EditorHomeScreen() {
  const photoCount = usePendingPhotos().data?.length;
  const reportCount = useReportGroups().data?.length;
  const suspensionCount = useSuspensions().data?.length;
  const areCountsKnown = photoCount !== undefined && reportCount !== undefined;

  const queues = [
    {
      label: "Photos",
      count: photoCount,
      color: "warning",
      path: "/editor/photos",
    },
    {
      label: "Reports",
      count: reportCount,
      color: "error",
      path: "/editor/reports",
    },
    {
      label: "Suspended",
      count: suspensionCount,
      color: "text",
      path: "/editor/suspensions",
    },
  ];

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title="Editor"
          subtitle={`Keep the ${RESORT.name} guide up to date`}
        >
          <ConnectionNotice />
        </ScreenHeader>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <QueueSummaryCard
          pendingCount={areCountsKnown ? photoCount + reportCount : undefined}
          queues={queues}
        />
        <EditorTileGrid title="Guide" tiles={GUIDE_TILES} minTileWidth={100} />
        <EditorTileGrid
          title="Moderation"
          tiles={MODERATION_TILES}
          minTileWidth={132}
        />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg },
});
