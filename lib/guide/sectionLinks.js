import { CATEGORY_HUES } from "../designTokens";

/** The sections that Home and More link to. */
export const SECTION_LINKS = {
  editor: {
    title: "Editor",
    subtitle: "Content and moderation",
    icon: "create",
    path: "/editor",
  },
  music: {
    title: "Music",
    subtitle: "This season's tracks",
    icon: "musical-notes",
    iconColor: CATEGORY_HUES.club,
    path: "/music",
  },
  videos: {
    title: "Videos",
    subtitle: "See what it's like",
    icon: "play-circle",
    iconColor: CATEGORY_HUES.pub,
    path: "/videos",
  },
  gallery: {
    title: "Gallery",
    subtitle: "Everyone's photos, live",
    icon: "images",
    iconColor: CATEGORY_HUES.other,
    path: "/gallery",
  },
  map: {
    title: "Map",
    subtitle: "Find your way",
    icon: "map",
    iconColor: CATEGORY_HUES.beach,
    path: "/map",
  },
  weather: {
    title: "Weather",
    subtitle: "The next five days",
    icon: "partly-sunny",
    iconColor: CATEGORY_HUES.bar,
    path: "/weather",
  },
  usefulNumbers: {
    title: "Useful numbers",
    subtitle: "Taxis, doctor, police",
    icon: "call",
    iconColor: CATEGORY_HUES.excursion,
    path: "/useful-numbers",
  },
  accommodation: {
    title: "Where I'm staying",
    subtitle: "Pin it, so you can find it again",
    icon: "bed",
    path: "/accommodation",
  },
  communityRules: {
    title: "Community rules",
    icon: "people",
    iconColor: "secondaryText",
    path: "/community-rules",
  },
  privacy: {
    title: "Privacy notice",
    icon: "lock-closed",
    iconColor: "secondaryText",
    path: "/privacy",
  },
};
