export const COMMUNITY_RULES_SECTIONS = [
  {
    heading: "Adults only",
    paragraphs: ["You must be 18 or over to have an account."],
  },
  {
    heading: "Be decent",
    paragraphs: [
      "No harassment, threats, hate or unwanted sexual messages. If someone doesn't reply or says no, leave it there.",
    ],
  },
  {
    heading: "Ask before you post a photo",
    paragraphs: [
      "Only share photos you took, and only if the people in them are happy with it. No nudity, no children, and nobody who is ill, asleep or too drunk to say no.",
    ],
  },
  {
    heading: "Keep private things private",
    paragraphs: [
      "Don't share anyone's phone number, hotel or room, and don't pretend to be someone else.",
    ],
  },
  {
    heading: "Nothing illegal, nothing for sale",
    paragraphs: ["No drugs, ticket touting, scams, adverts or spam."],
  },
  {
    heading: "Look after each other",
    paragraphs: [
      "Meet new people somewhere public and tell a friend where you are. You can report any message, photo or person, and block anyone. Reports aren't an emergency line: if someone is in danger, call 112.",
    ],
  },
  {
    heading: "If you break the rules",
    paragraphs: [
      "We don't tolerate abuse. Our editors remove what breaks these rules, and can suspend you for a day, a week or the whole season.",
    ],
  },
];
