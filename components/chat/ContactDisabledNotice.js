import { useProfileUpdate } from "../../lib/hooks/useProfileUpdate";
import NoticeBanner from "../NoticeBanner";

/** A NoticeBanner whose action sets the user's `allowContact`. */
export default function ContactDisabledNotice(bannerProps) {
  const updateProfile = useProfileUpdate();

  return (
    <NoticeBanner
      icon="eye-off"
      actionLabel="Turn on contact"
      onActionPress={() => updateProfile({ allowContact: true })}
      {...bannerProps}
    />
  );
}
