import { useState } from "react";
import FilterChipRow from "../../components/FilterChipRow";
import ApprovedPhotoList from "../../components/gallery/ApprovedPhotoList";
import PendingPhotoList from "../../components/gallery/PendingPhotoList";
import PhotoReviewButtons from "../../components/gallery/PhotoReviewButtons";
import PillButton from "../../components/PillButton";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import StickyBar from "../../components/StickyBar";
import { usePendingPhotos } from "../../lib/hooks/useModerationData";

const STATUS_OPTIONS = [
  { value: "pending", label: "Waiting" },
  { value: "approved", label: "In the gallery" },
];

export default function PhotoQueueScreen() {
  const pendingSource = usePendingPhotos();
  const [status, setStatus] = useState("pending");
  // Object keys, not ids, so that an image which replaces a selected one is not selected.
  const [selectedKeys, setSelectedKeys] = useState([]);
  const selectablePhotos = (status === "pending" && pendingSource.data) || [];
  const selectedPhotos = selectablePhotos.filter(({ objectKey }) =>
    selectedKeys.includes(objectKey),
  );
  const hasSelection = selectedPhotos.length > 0;

  function selectPhotos(photos) {
    setSelectedKeys(photos.map(({ objectKey }) => objectKey));
  }

  const selectionButton = selectablePhotos.length > 1 && (
    <PillButton
      label={hasSelection ? "Clear" : "Select all"}
      variant="control"
      size="small"
      onPress={() => selectPhotos(hasSelection ? [] : selectablePhotos)}
    />
  );
  const header = (
    <ScreenHeader
      title="Photo queue"
      subtitle={
        pendingSource.data && `${pendingSource.data.length} waiting for review`
      }
      actions={selectionButton}
    >
      <FilterChipRow
        options={STATUS_OPTIONS}
        value={status}
        onValueChange={setStatus}
      />
    </ScreenHeader>
  );
  const footer = hasSelection && (
    <StickyBar>
      <PhotoReviewButtons showsCount photos={selectedPhotos} />
    </StickyBar>
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      {status === "pending" ? (
        <PendingPhotoList
          source={pendingSource}
          selectedPhotos={selectedPhotos}
          onSelectionChange={selectPhotos}
        />
      ) : (
        <ApprovedPhotoList />
      )}
    </ScreenContainer>
  );
}
