// The app and the web pages both show this text. Update it whenever the stored data changes.

export const ACCOUNT_DELETION_SECTIONS = [
  {
    heading: "What goes when you delete your account",
    paragraphs: [
      "Your email address, name, profile picture and stay dates, all your photos, the events you're going to and your list of blocked people.",
    ],
  },
  {
    heading: "What stays",
    paragraphs: [
      "Your messages, shown as “Deleted user”, and any reports about them, unless you choose to delete your messages too. Reports you made stay without your name.",
      "If you are suspended, we keep a scrambled fingerprint of your email address until the suspension ends, so it still applies if you sign up again.",
    ],
  },
];

export const PRIVACY_NOTICE_SECTIONS = [
  {
    heading: "Without an account",
    paragraphs: [
      "You can use the guide without telling us who you are. The name and stay dates you enter are kept on your phone until you sign in.",
      "If you confirm your email address but don't finish creating an account, we erase the address within a few days.",
    ],
  },
  {
    heading: "Your location",
    paragraphs: [
      "If you allow it, the app reads your location only while a screen that needs it is open. Your location and your “Where I'm staying” pin are never sent to us. We remove the location from every photo you add.",
    ],
  },
  {
    heading: "What we store with an account",
    paragraphs: [
      "To run your account, we store your email address, display name, profile picture, stay dates and contact choice, when you last signed in and when you accepted the community rules.",
      "We also store the events you're going to, your messages and how many you have unread, your photos and captions, the people you block, reports by or about you, and any suspension. A report about a message keeps a copy of it, even if the message is removed. If you allow notifications, we store your phone's notification token and whether it is an iPhone or Android.",
      "We keep all this until you delete it or your account. We show no adverts and never sell your data.",
    ],
  },
  {
    heading: "Who can see it",
    paragraphs: [
      "Anyone signed in can see your name and messages in the resort chat. People you message, or who message you, also see your picture. You appear on an event's list, with your name and picture, only if you allow attendees to contact you. Approved photos and their captions are public, and are shown without your name.",
      "Our editors see photos waiting for approval and anything that is reported, along with who posted it. They can't open your direct messages, though these aren't end-to-end encrypted. Nobody else in the app can see your email address or stay dates.",
    ],
  },
  {
    heading: "Security and crash reports",
    paragraphs: [
      "To stop abuse, we count sign-in requests under scrambled fingerprints of your email address and network address, and count what each account sends. These counts are erased within a few days. Our hosting provider's request logs hold network addresses.",
      "If the app crashes, it can send a report with the error and technical details such as the app's version. Reports hold no email addresses or message text.",
    ],
  },
  {
    heading: "Who handles it for us",
    paragraphs: [
      "Google Firebase holds accounts and the database, and Sentry receives crash reports. Our email and file storage providers deliver sign-in emails and hold photos. Apple or Google supplies the map and delivers notifications, which can name a sender or an event but never include a message's text.",
    ],
  },
  ...ACCOUNT_DELETION_SECTIONS,
  {
    heading: "Your rights",
    paragraphs: [
      "You can change your details or delete your account in Profile. Write to us for a copy of your data or to object to how we use it. You can also complain to your country's data protection authority.",
    ],
  },
];
