import ControlledField from "../../../components/ControlledField";
import ContentFormLoader from "../../../components/editor/ContentFormLoader";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import ImageField from "../../../components/editor/ImageField";
import TitleField from "../../../components/editor/TitleField";
import UrlField from "../../../components/editor/UrlField";
import { createVideoFormSchema } from "../../../lib/editor/formSchemas";
import { useContentActions } from "../../../lib/hooks/useContentActions";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";
import { useMediaUrlCheck } from "../../../lib/hooks/useMediaUrlCheck";

function VideoForm({ id, document: video, isNew }) {
  const { saveDocument, confirmAndDelete } = useContentActions("videos");
  const form = useEditorForm(createVideoFormSchema, {
    title: video?.title ?? "",
    videoUrl: video?.videoUrl ?? "",
    thumbnailUrl: video?.thumbnailUrl ?? "",
  });
  const { control } = form;
  const checkVideoUrl = useMediaUrlCheck(form, "videoUrl");

  async function saveVideo(fields) {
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
      <TitleField control={control} name="title" label="Title" />
      <ControlledField
        control={control}
        name="videoUrl"
        component={UrlField}
        label="Video address"
        hint="A link to an MP4 or HLS file. Saving checks that it plays."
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
