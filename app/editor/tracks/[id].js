import ControlledField from "../../../components/ControlledField";
import ContentFormLoader from "../../../components/editor/ContentFormLoader";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import ImageField from "../../../components/editor/ImageField";
import TitleField from "../../../components/editor/TitleField";
import UrlField from "../../../components/editor/UrlField";
import { createTrackFormSchema } from "../../../lib/editor/formSchemas";
import { useContentActions } from "../../../lib/hooks/useContentActions";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";
import { useMediaUrlCheck } from "../../../lib/hooks/useMediaUrlCheck";

function TrackForm({ id, document: track, isNew }) {
  const { saveDocument, confirmAndDelete } = useContentActions("tracks");
  const form = useEditorForm(createTrackFormSchema, {
    title: track?.title ?? "",
    artist: track?.artist ?? "",
    audioUrl: track?.audioUrl ?? "",
    artworkUrl: track?.artworkUrl ?? "",
  });
  const { control } = form;
  const checkAudioUrl = useMediaUrlCheck(form, "audioUrl");

  async function saveTrack(fields) {
    const audio = await checkAudioUrl(fields.audioUrl);
    return (
      audio !== null &&
      saveDocument(id, { ...fields, durationSec: audio.durationSec })
    );
  }

  return (
    <EditorFormScreen
      noun="track"
      isNew={isNew}
      form={form}
      onSave={saveTrack}
      onDelete={() => confirmAndDelete(id, { name: track?.title })}
    >
      <TitleField control={control} name="title" label="Title" />
      <TitleField
        control={control}
        name="artist"
        label="Artist"
        autoCapitalize="words"
      />
      <ControlledField
        control={control}
        name="audioUrl"
        component={UrlField}
        label="Audio address"
        hint="A link to an MP3 or M4A file. Saving loads it and reads its length."
      />
      <ControlledField
        control={control}
        name="artworkUrl"
        component={ImageField}
        label="Artwork (optional)"
      />
    </EditorFormScreen>
  );
}

export default function TrackFormScreen() {
  return <ContentFormLoader collectionName="tracks" component={TrackForm} />;
}
