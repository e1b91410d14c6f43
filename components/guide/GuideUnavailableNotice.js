import EmptyListNotice from "../EmptyListNotice";

/** Shown when the phone is offline and has never stored the guide. */
export default function GuideUnavailableNotice() {
  return (
    <EmptyListNotice
      icon="cloud-download-outline"
      title="The guide isn't on this phone yet"
      message="Connect once, and after that it works with no signal."
    />
  );
}
