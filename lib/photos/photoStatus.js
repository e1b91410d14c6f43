import { getReasonMessage } from "../errorMessages";

const PENDING_STATUS = {
  label: "Awaiting approval",
  icon: "time",
  tone: "warning",
  message: "It will appear for everyone once our team has checked it.",
};
const REJECTED_STATUS = {
  label: "Not approved",
  icon: "close-circle",
  tone: "error",
  message: "This photo isn't in the gallery. Only you can see it.",
};
const QUEUED_STATUS = {
  label: "Waiting to upload",
  icon: "cloud-upload",
  tone: "accent",
  message: "It uploads by itself whenever Glendi is open and has a signal.",
};

/** Returns the `{ label, icon, tone, message }` that the owner of `photo` sees, or null once it is approved. */
export function describePhotoStatus({ status, progress, reason }) {
  switch (status) {
    case "queued":
      return progress > 0
        ? {
            ...QUEUED_STATUS,
            label: `Uploading ${Math.round(progress * 100)}%`,
          }
        : QUEUED_STATUS;
    case "failed":
      return {
        label: "Not uploaded",
        icon: "alert-circle",
        tone: "error",
        message: getReasonMessage(reason),
      };
    case "pending":
      return PENDING_STATUS;
    case "rejected":
      return REJECTED_STATUS;
    default:
      return null;
  }
}

export function getPhotoLabel({ caption }) {
  return caption ? `Photo: ${caption}` : "Photo";
}
