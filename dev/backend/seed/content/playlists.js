// `composition` and `imageNames` are the media generator's input.
export const TRACKS = [
  {
    key: "ionian-nights",
    title: "Ionian Nights",
    artist: "Nefeli & the Tides",
    imageName: "party-sunset",
    durationSec: 47,
    composition: {
      beatsPerMinute: 122,
      rootNote: 45,
      chordDegrees: [0, 5, 2, 6],
    },
  },
  {
    key: "kumquat-sunrise",
    title: "Kumquat Sunrise",
    artist: "DJ Meltemi",
    imageName: "vinyl-coral",
    durationSec: 34,
    composition: {
      beatsPerMinute: 112,
      rootNote: 48,
      chordDegrees: [2, 6, 0, 5],
    },
  },
  {
    key: "open-roof",
    title: "Open Roof (3 am Mix)",
    artist: "Elektra Residents",
    imageName: "lasers-cobalt",
    durationSec: 45,
    composition: {
      beatsPerMinute: 128,
      rootNote: 41,
      chordDegrees: [0, 0, 5, 6],
    },
  },
  {
    key: "salt-on-skin",
    title: "Salt on Skin",
    artist: "Marina Vale",
    imageName: "pool-noon",
    durationSec: 37,
    composition: {
      beatsPerMinute: 104,
      rootNote: 43,
      chordDegrees: [5, 6, 0, 2],
    },
  },
  {
    key: "mirrorball-heart",
    title: "Mirrorball Heart",
    artist: "The Sunbed Club",
    imageName: "disco-violet",
    durationSec: 33,
    composition: {
      beatsPerMinute: 118,
      rootNote: 47,
      chordDegrees: [0, 3, 6, 2],
    },
  },
  {
    key: "last-ferry-home",
    title: "Last Ferry Home",
    artist: "Paxos Drive",
    imageName: "retro-crimson",
    durationSec: 40,
    composition: {
      beatsPerMinute: 96,
      rootNote: 44,
      chordDegrees: [0, 6, 5, 4],
    },
  },
];

export const VIDEOS = [
  {
    key: "welcome",
    title: "Welcome to Kavos",
    trackKey: "kumquat-sunrise",
    imageNames: ["beach-golden", "pool-noon", "terrace-sunset"],
  },
  {
    key: "boat-party",
    title: "On board the Sunset Boat Party",
    trackKey: "ionian-nights",
    imageNames: ["boat-dusk", "cliff-sunset", "party-night"],
  },
  {
    key: "after-dark",
    title: "The strip after dark",
    trackKey: "open-roof",
    imageNames: ["dj-emerald", "foam-cobalt", "paint-violet"],
  },
  {
    key: "blue-caves",
    title: "A day at Paxos and the Blue Caves",
    trackKey: "salt-on-skin",
    imageNames: ["cave-golden", "lagoon-noon", "harbour-noon"],
  },
];
