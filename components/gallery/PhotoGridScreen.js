import { useRef, useState } from "react";
import { useLocalSetting } from "../../lib/contexts/LocalSettingsContext";
import { useSession } from "../../lib/contexts/SessionContext";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import BottomSheet from "../BottomSheet";
import EmptyListNotice from "../EmptyListNotice";
import SuspensionNotice from "../moderation/SuspensionNotice";
import RoundIconButton from "../RoundIconButton";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import PhotoGrid from "./PhotoGrid";
import PhotoUploadSheet from "./PhotoUploadSheet";

/** The layout that Gallery and My photos share: a grid of `feed`, with the button and sheet that add a photo. */
export default function PhotoGridScreen({
  title,
  subtitle,
  emptyMessage,
  feed,
  feedName,
}) {
  const { isSignedIn, isSuspended } = useSession();
  const [openPickerPurpose] = useLocalSetting("openPickerPurpose");
  // If Android ended the app while the picker was open, the sheet reopens to receive the photo.
  const [isSheetOpen, setIsSheetOpen] = useState(
    openPickerPurpose === "gallery",
  );
  const handleAddPress = useSignInGate("addPhoto", () => setIsSheetOpen(true));
  const listRef = useRef(null);

  function closeSheet() {
    setIsSheetOpen(false);
  }

  function handleQueue() {
    closeSheet();
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={
            <RoundIconButton
              icon="add"
              label="Add a photo"
              variant="primary"
              onPress={handleAddPress}
            />
          }
        />
      }
    >
      <PhotoGrid
        ref={listRef}
        feed={feed}
        feedName={feedName}
        emptyNotice={
          <EmptyListNotice
            icon="images-outline"
            title={feed.isOffline ? "Can't load photos" : "No photos yet"}
            message={
              feed.isOffline
                ? "You can still add one. It uploads when you're back online."
                : emptyMessage
            }
            actions={[
              {
                label: "Share a photo",
                icon: "camera",
                onPress: handleAddPress,
              },
            ]}
          />
        }
      />
      {isSheetOpen && isSignedIn && !isSuspended && (
        <PhotoUploadSheet onQueue={handleQueue} onDismiss={closeSheet} />
      )}
      {isSheetOpen && isSuspended && (
        <BottomSheet
          title="You can't add photos"
          dismissLabel="Close"
          onDismiss={closeSheet}
        >
          <SuspensionNotice />
        </BottomSheet>
      )}
    </ScreenContainer>
  );
}
