import ControlledField from "../../../components/ControlledField";
import ContentFormLoader from "../../../components/editor/ContentFormLoader";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import ImageField from "../../../components/editor/ImageField";
import UrlField from "../../../components/editor/UrlField";
import TextField from "../../../components/TextField";
import { MAX_LENGTH } from "../../../functions/domain/contentSchemas";
import { useMusicPlayer } from "../../../lib/contexts/PlaybackContext";
import { createVideoFormSchema } from "../../../lib/editor/formSchemas";
import { loadVideoUrl } from "../../../lib/editor/mediaLoading";
import { useContentActions } from "../../../lib/hooks/useContentActions";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";
import { useMediaUrlCheck } from "../../../lib/hooks/useMediaUrlCheck";

function VideoForm({ id, document: video, isNew }) {
  const { pausePlayback: pauseMusic } = useMusicPlayer();
  const { saveDocument, confirmAndDelete } = useContentActions("videos");
  const form = useEditorForm(createVideoFormSchema, {
    title: video?.title ?? "",
    videoUrl: video?.videoUrl ?? "",
    thumbnailUrl: video?.thumbnailUrl ?? "",
  });
  const { control } = form;
  const checkVideoUrl = useMediaUrlCheck(form, "videoUrl", loadVideoUrl);

  async function saveVideo(fields) {
    // On iOS, releasing a video player clears the music's lock-screen controls. Resuming restores them.
    pauseMusic();
    return (
      (await checkVideoUrl(fields.videoUrl)) !== null &&
      saveDocument(id, fields)
    );
  }

  return (
    <EditorFormScreen
      noun="video"
      isNew={isNew}
      form={form}
      onSave={saveVideo}
      onDelete={() => confirmAndDelete(id, { name: video?.title })}
    >
      <ControlledField
        control={control}
        name="title"
        component={TextField}
        label="Title"
        characterLimit={MAX_LENGTH.title}
      />
      <ControlledField
        control={control}
        name="videoUrl"
        component={UrlField}
        label="Video address"
        hint="A link to an MP4 file or an HLS stream. Saving checks that it plays."
      />
      <ControlledField
        control={control}
        name="thumbnailUrl"
        component={ImageField}
        label="Thumbnail"
      />
    </EditorFormScreen>
  );
}

export default function VideoFormScreen() {
  return <ContentFormLoader collectionName="videos" component={VideoForm} />;
}
