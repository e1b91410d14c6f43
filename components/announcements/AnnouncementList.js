import { StyleSheet, View } from "react-native";
import { selectActiveAnnouncements } from "../../lib/announcements";
import { SPACING } from "../../lib/designTokens";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import NoticeBanner from "../NoticeBanner";

/** Renders nothing while every announcement has expired. */
export default function AnnouncementList() {
  const { documents } = useGuideCollection("announcements");
  const announcements = selectActiveAnnouncements(documents, useCurrentTime());

  if (announcements.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {announcements.map(({ id, text }) => (
        <NoticeBanner key={id} icon="megaphone" tone="accent" title={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
