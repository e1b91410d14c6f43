export const REPORT_REASON_OPTIONS = {
  "shows-me": { label: "I'm in this photo", icon: "person-outline" },
  harassment: { label: "Harassment or threats", icon: "hand-left-outline" },
  hate: { label: "Hate speech", icon: "megaphone-outline" },
  sexual: { label: "Nudity or sexual content", icon: "eye-off-outline" },
  danger: { label: "Drugs, violence or danger", icon: "warning-outline" },
  "offensive-profile": {
    label: "Offensive name or photo",
    icon: "person-circle-outline",
  },
  impersonation: {
    label: "Pretending to be someone else",
    icon: "people-outline",
  },
  underage: { label: "May be under 18", icon: "school-outline" },
  spam: { label: "Spam or scam", icon: "pricetag-outline" },
  other: { label: "Something else", icon: "ellipsis-horizontal" },
};

export const REMOVAL_TEXTS = {
  message: {
    confirmation: {
      title: "Remove this message?",
      message: "It disappears for everyone. This can't be undone.",
      icon: "trash-outline",
      confirmLabel: "Remove",
      isDestructive: true,
    },
    successTitle: "Message removed",
    failureTitle: "Couldn't remove the message",
  },
  photo: {
    confirmation: {
      title: "Take this photo down?",
      message: "It leaves the gallery, and only its owner can still see it.",
      icon: "eye-off-outline",
      confirmLabel: "Take down",
      isDestructive: true,
    },
    successTitle: "Photo taken down",
    failureTitle: "Couldn't take the photo down",
  },
};
