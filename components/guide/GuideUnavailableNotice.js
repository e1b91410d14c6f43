import EmptyListNotice from "../EmptyListNotice";

/** Shown when the phone is offline and has never stored the guide. */
export default function GuideUnavailableNotice() {
  return (
    <EmptyListNotice
      icon="cloud-download-outline"
      title="The guide isn't on this phone yet"
      message="It downloads by itself as soon as the signal allows, and after that it works offline."
    />
  );
}
