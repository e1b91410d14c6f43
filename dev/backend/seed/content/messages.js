import { REPORTED_USER_NAME } from "./community.js";

export const REPORTED_MESSAGE = {
  senderDisplayName: REPORTED_USER_NAME,
  ageMinutes: 1490,
  body: "CHEAP wristbands for every club, cash only, message me now!!!",
};

export const ROOM_MESSAGES = [
  {
    senderDisplayName: "Eleni Vlachou",
    ageMinutes: 1560,
    body: "Kalispera, and welcome to everyone who landed today! Ask anything here and one of us will know.",
  },
  REPORTED_MESSAGE,
  {
    senderDisplayName: "Eleni Vlachou",
    ageMinutes: 1475,
    body: "A reminder to buy tickets only from the venue or the link on the event.",
  },
  {
    senderDisplayName: "Callum",
    ageMinutes: 310,
    body: "Anywhere showing the match this week?",
  },
  {
    senderDisplayName: "Marcus Webb",
    ageMinutes: 304,
    body: "Extra Time has it on the big screen. Get there early for a booth",
  },
  {
    senderDisplayName: "Lotte de Vries",
    ageMinutes: 185,
    body: "Found a room key with a yellow duck on it by the jetty. It's at lost property now 🦆",
  },
  {
    senderDisplayName: "Kieran",
    ageMinutes: 171,
    body: "THAT'S MY DUCK. Thank you!!",
  },
  {
    senderDisplayName: "Priya Nair",
    ageMinutes: 52,
    body: "Is the Blue Caves trip worth the early start?",
  },
  {
    senderDisplayName: "Alex Morgan",
    ageMinutes: 48,
    body: "100%. Clearest water I've ever seen, and you can sleep on the way back",
  },
  {
    senderDisplayName: "Sofia Rossi",
    ageMinutes: 45,
    body: "Sit on the left for the caves",
  },
  {
    senderDisplayName: "Sofia Rossi",
    ageMinutes: 44,
    body: "And take a hat, there's no shade on the top deck",
  },
  {
    senderDisplayName: "Priya Nair",
    ageMinutes: 40,
    body: "Sold, booking it now 🙌",
  },
  {
    senderDisplayName: "Niamh",
    ageMinutes: 9,
    body: "Four of us from Cork just got in. Who's out later?",
  },
  {
    senderDisplayName: "Tom Reid",
    ageMinutes: 6,
    body: "We're meeting under the Neon Palm at ten, come and say hi",
  },
];

// `unreadCount` belongs to the recipient of the last message.
export const DIRECT_CONVERSATIONS = [
  {
    memberNames: ["Alex Morgan", "Jess Cole"],
    unreadCount: 2,
    messages: [
      {
        senderDisplayName: "Jess Cole",
        ageMinutes: 95,
        body: "Hi! Saw you're down for the boat party. Have you done it before?",
      },
      {
        senderDisplayName: "Alex Morgan",
        ageMinutes: 90,
        body: "Last year, it was the best night of the trip. How many of you are there?",
      },
      {
        senderDisplayName: "Jess Cole",
        ageMinutes: 14,
        body: "Three, if we can get Megan off her sunbed",
      },
      {
        senderDisplayName: "Jess Cole",
        ageMinutes: 13,
        body: "Meet at the jetty at half five?",
      },
    ],
  },
  {
    memberNames: ["Alex Morgan", "Tom Reid"],
    unreadCount: 0,
    messages: [
      {
        senderDisplayName: "Tom Reid",
        ageMinutes: 260,
        body: "We need one more for the quiz team. Any good at music rounds?",
      },
      {
        senderDisplayName: "Alex Morgan",
        ageMinutes: 245,
        body: "Unbeatable on anything before 2010. Count me in",
      },
    ],
  },
  {
    memberNames: ["Alex Morgan", "Priya Nair"],
    unreadCount: 0,
    messages: [
      {
        senderDisplayName: "Alex Morgan",
        ageMinutes: 1700,
        body: "I think I walked off with your sunglasses, sorry! Left them behind the bar at Flamingo",
      },
      {
        senderDisplayName: "Priya Nair",
        ageMinutes: 1640,
        body: "Got them, thank you 😎",
      },
    ],
  },
];
