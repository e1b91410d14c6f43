import { StyleSheet } from "react-native";
import { reviewPhotos } from "../../lib/api/photos";
import { useServices } from "../../lib/contexts/ServicesContext";
import { formatCount } from "../../lib/countLabels";
import ServerActionButton from "../moderation/ServerActionButton";

/** The Reject and Approve buttons for `photos`, for use in a row. `showsCount` adds the number to their labels. */
export default function PhotoReviewButtons({ photos, showsCount = false }) {
  const { firebase } = useServices();
  const countText = formatCount(photos.length, "photo");
  const failureSubject = photos.length === 1 ? "the photo" : "every photo";
  const labelSuffix = showsCount ? ` ${photos.length}` : "";

  return (
    <>
      <ServerActionButton
        icon="close-circle"
        label={`Reject${labelSuffix}`}
        variant="dangerOutline"
        confirmation={{
          title: `Reject ${countText}?`,
          message:
            "Only its owner can see a rejected photo. This can't be undone.",
          icon: "close-circle-outline",
          confirmLabel: "Reject",
          isDestructive: true,
        }}
        sendRequest={() =>
          reviewPhotos(firebase, { photos, status: "rejected" })
        }
        successTitle={`${countText} rejected`}
        failureTitle={`Couldn't reject ${failureSubject}`}
        style={styles.rejectButton}
      />
      <ServerActionButton
        icon="checkmark-circle"
        label={`Approve${labelSuffix}`}
        variant="success"
        sendRequest={() =>
          reviewPhotos(firebase, { photos, status: "approved" })
        }
        successTitle={`${countText} approved`}
        failureTitle={`Couldn't approve ${failureSubject}`}
        style={styles.approveButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rejectButton: { flexGrow: 1, flexShrink: 1 },
  approveButton: { flexGrow: 2, flexShrink: 1 },
});
