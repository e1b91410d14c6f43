import { unpublishPhoto } from "../../lib/api/photos";
import { useServices } from "../../lib/contexts/ServicesContext";
import { REMOVAL_TEXTS } from "../../lib/moderation/reportLabels";
import ServerActionButton from "../moderation/ServerActionButton";

export default function UnpublishPhotoButton({ photoId, ...buttonProps }) {
  const { firebase } = useServices();

  return (
    <ServerActionButton
      icon="eye-off"
      label="Take down"
      sendRequest={() => unpublishPhoto(firebase, { photoId })}
      {...REMOVAL_TEXTS.photo}
      {...buttonProps}
    />
  );
}
