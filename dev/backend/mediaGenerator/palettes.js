export const WHITE = "#FFFDF7";
export const LAMP_LIGHT = "#FFD98A";

// Outdoor palettes. `sky` and `sea` run from top to bottom, and `land` from far to near.
const OUTDOOR_PALETTES = {
  dawn: {
    sky: ["#7F9CD8", "#F3B9C4", "#FFE6BF"],
    sun: "#FFF6DC",
    cloud: "#FFE9E4",
    sea: ["#A9CFDA", "#3F8FAE"],
    land: ["#B79FC4", "#7C76A8", "#454876"],
    sand: "#F6D9C3",
    wall: "#FFF0E6",
    foliage: "#3D5A73",
    ink: "#2B2D52",
    accents: ["#EF6F7B", "#FFC46B", "#4F86C6", "#7CC6B8"],
    sunHeight: 90,
  },
  noon: {
    sky: ["#2B95DC", "#7CCBF0", "#DDF4FA"],
    sun: "#FFF8D6",
    cloud: "#FFFFFF",
    sea: ["#0B78B5", "#2AD0CF"],
    land: ["#8DBFD0", "#5FA37F", "#2F7A57"],
    sand: "#F8E3B5",
    wall: "#FFFAF0",
    foliage: "#1D6B4C",
    ink: "#173753",
    accents: ["#EE5A3C", "#FFC233", "#1767B3", "#F58FA6"],
    sunHeight: 310,
  },
  golden: {
    sky: ["#3FA3B0", "#F4D79B", "#FFB95E"],
    sun: "#FFF7DA",
    cloud: "#FFF0CE",
    sea: ["#3AA7A3", "#0E6378"],
    land: ["#D9A066", "#A08C4A", "#586A3B"],
    sand: "#F3C98B",
    wall: "#FFEBC8",
    foliage: "#2F5238",
    ink: "#2A3035",
    accents: ["#D9502F", "#F5A623", "#13738A", "#E98B6D"],
    sunHeight: 170,
  },
  sunset: {
    sky: ["#5B2A7B", "#E9566A", "#FFB457"],
    sun: "#FFEDB0",
    cloud: "#FF9C85",
    sea: ["#E4696C", "#42286E"],
    land: ["#B3487A", "#7A3070", "#47205A"],
    sand: "#D98872",
    wall: "#FFD2B3",
    foliage: "#2E1644",
    ink: "#23102F",
    accents: ["#FF5D5D", "#FFC857", "#3FA7C4", "#FF93B3"],
    sunHeight: 60,
  },
  dusk: {
    sky: ["#15205C", "#5E4AA3", "#F58F8B"],
    sun: "#FFE3C7",
    cloud: "#9B72BC",
    sea: ["#6E58A8", "#16205A"],
    land: ["#5C4896", "#3A3379", "#22245A"],
    sand: "#8B6A9E",
    wall: "#D9BFE0",
    foliage: "#15163F",
    ink: "#0F1030",
    accents: ["#FF6F91", "#FFC75F", "#4FC3E8", "#B58CF2"],
    sunHeight: 20,
    hasStars: true,
  },
  night: {
    sky: ["#060F2B", "#0F2F5E", "#1E6A8D"],
    sun: "#F4F8E8",
    cloud: "#2A5585",
    sea: ["#14567C", "#061833"],
    land: ["#17466B", "#103254", "#0A203D"],
    sand: "#3E5F80",
    wall: "#9DB9D1",
    foliage: "#061529",
    ink: "#040C1C",
    accents: ["#FF7A59", "#FFD166", "#4CD7D0", "#F78FB3"],
    sunHeight: 250,
    hasStars: true,
  },
};

// Indoor palettes. `backdrop` runs from top to bottom.
const INDOOR_PALETTES = {
  violet: {
    backdrop: ["#170A3A", "#6423B5"],
    ink: "#0C0522",
    accents: ["#FF4FB8", "#FFD84D", "#3FE0FF", "#A98BFF"],
  },
  cobalt: {
    backdrop: ["#041233", "#1150C4"],
    ink: "#020A1F",
    accents: ["#35D6FF", "#FFE07A", "#FF6FA5", "#8FFFE0"],
  },
  crimson: {
    backdrop: ["#2A0612", "#B5203F"],
    ink: "#19030B",
    accents: ["#FF8A4C", "#FFD66B", "#FF5C93", "#FFC2B0"],
  },
  emerald: {
    backdrop: ["#03211F", "#0B7A67"],
    ink: "#021413",
    accents: ["#8CF25C", "#FFE15C", "#FF6B8B", "#4DE8D4"],
  },
  amber: {
    backdrop: ["#2B1206", "#A8521A"],
    ink: "#1A0A03",
    accents: ["#FFB238", "#FFE39A", "#F2603D", "#6FC7A8"],
  },
  coral: {
    backdrop: ["#F2694B", "#FFB584"],
    ink: "#5C1F24",
    accents: ["#FFE6A8", "#FFC93C", "#17A2A0", "#D93A5B"],
  },
};

export const PALETTES = { ...OUTDOOR_PALETTES, ...INDOOR_PALETTES };
