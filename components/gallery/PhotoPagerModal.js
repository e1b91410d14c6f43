import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import TransparentModal from "../overlays/TransparentModal";
import PhotoPager from "./PhotoPager";

/** Shows `imageUrls` in a PhotoPager while it is mounted. `label` describes them to a screen reader. */
export default function PhotoPagerModal({
  imageUrls,
  initialIndex = 0,
  label,
  onClose,
}) {
  const [photos] = useState(() =>
    imageUrls.map((uri, photoIndex) => ({ id: photoIndex, uri, label })),
  );
  const [index, setIndex] = useState(initialIndex);

  return (
    <TransparentModal onDismiss={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setIndex}
          onClose={onClose}
        />
      </GestureHandlerRootView>
    </TransparentModal>
  );
}
