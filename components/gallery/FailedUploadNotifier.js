import { usePathname } from "expo-router";
import { useToastMessage } from "../../lib/contexts/OverlayContext";
import { useOutboxFailureEffect } from "../../lib/hooks/useOutboxFailureEffect";

// `inlinePathnames` are the screens that show the failure themselves.
const AVATAR_NOTICE = {
  title: "Your profile photo wasn't changed",
  message: "Open Profile to see why.",
  inlinePathnames: ["/profile"],
};
const NOTICES_BY_ITEM_TYPE = {
  submitPhoto: {
    title: "A photo wasn't uploaded",
    message: "Open Gallery to see why.",
    inlinePathnames: ["/gallery", "/profile/photos"],
  },
  deletePhoto: {
    title: "A photo wasn't deleted",
    message: "Open Gallery to try again.",
    inlinePathnames: [],
  },
  saveAvatar: AVATAR_NOTICE,
  deleteAvatar: AVATAR_NOTICE,
};

/** Shows a toast when an item of the uploads outbox fails on a screen that does not show it. */
export default function FailedUploadNotifier() {
  const pathname = usePathname();
  const showToast = useToastMessage();

  useOutboxFailureEffect("uploads", ({ type }) => {
    const { title, message, inlinePathnames } = NOTICES_BY_ITEM_TYPE[type];
    if (!inlinePathnames.includes(pathname)) {
      showToast({ kind: "error", title, message });
    }
  });

  return null;
}
