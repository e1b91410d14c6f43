/** Colours that are equal in both modes: fills under white text, and everything drawn over a photo. */
const MODE_INDEPENDENT_COLORS = {
  accentFill: "#B94929",
  successFill: "#11813B",
  errorFill: "#CC2121",
  onFill: "#FFFFFF",
  onPhoto: "#FFFFFF",
  onPhotoDetail: "#FFE9C0",
  onPhotoFaint: "rgba(255, 255, 255, 0.08)",
  photoScrim: "rgba(0, 0, 0, 0.6)",
  mediaBackground: "#000000",
};

export const PALETTES = {
  light: {
    ...MODE_INDEPENDENT_COLORS,
    colorScheme: "light",
    page: "#F8F7F4",
    card: "#FFFFFF",
    control: "#FFF4EC",
    text: "#111827",
    secondaryText: "#6A717F",
    border: "#E8E4DF",
    inputBorder: "#A2927E",
    accent: "#B94929",
    accentTint: "#FDECE7",
    success: "#11813B",
    successTint: "#EDF9F0",
    warning: "#A75C05",
    warningTint: "#FFF5E1",
    error: "#CC2121",
    errorTint: "#FDECEC",
    backdrop: "rgba(0, 0, 0, 0.5)",
  },
  dark: {
    ...MODE_INDEPENDENT_COLORS,
    colorScheme: "dark",
    page: "#130808",
    card: "#1C1410",
    control: "#261D17",
    text: "#F5F0EB",
    secondaryText: "#9B8F85",
    border: "#2A201C",
    inputBorder: "#7A5D51",
    accent: "#DB6645",
    accentTint: "#341D15",
    success: "#22C55E",
    successTint: "#14291A",
    warning: "#FBBF24",
    warningTint: "#33260C",
    error: "#F87171",
    errorTint: "#3A1616",
    backdrop: "rgba(0, 0, 0, 0.75)",
  },
};

export const CATEGORY_HUES = {
  bar: "#D97706",
  club: "#7C3AED",
  pub: "#DC2626",
  excursion: "#16A34A",
  beach: "#0891B2",
  other: "#DB2777",
};

/** Each value is the `colors` prop of a vertical LinearGradient. */
export const GRADIENTS = {
  brand: ["#D95D39", "#5C1615"],
  signIn: ["#0D0D0D", "#1A0A08", "#5C1615"],
  photoTop: ["rgba(30, 5, 4, 0.55)", "rgba(30, 5, 4, 0)"],
  photoFade: [
    "rgba(0, 0, 0, 0)",
    "rgba(0, 0, 0, 0.12)",
    "rgba(0, 0, 0, 0.42)",
    "rgba(0, 0, 0, 0.6)",
  ],
  photoCaption: ["rgba(0, 0, 0, 0.6)", "rgba(0, 0, 0, 0.8)"],
};

export const FONT_FAMILIES = {
  regular: "Manrope_400Regular",
  medium: "Manrope_500Medium",
  bold: "Manrope_700Bold",
};

const { regular, medium, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  hero: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  tabTitle: {
    fontFamily: bold,
    fontSize: 26,
    lineHeight: 34,
    letterSpacing: -0.3,
  },
  title: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 22 },
  bodyBold: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 19 },
  detailMedium: { fontFamily: medium, fontSize: 13, lineHeight: 19 },
  detailBold: { fontFamily: bold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  captionBold: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  footnote: { fontFamily: medium, fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: "uppercase",
  },
  // A lineHeight misaligns the text of a single-line TextInput on iOS.
  input: { fontFamily: regular, fontSize: 15 },
};

export const RADII = {
  small: 8,
  control: 12,
  card: 16,
  tile: 20,
  panel: 24,
  pill: 999,
};

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
};

/** Values of the `boxShadow` style. */
export const SHADOWS = {
  large: "0 6px 20px rgba(0, 0, 0, 0.08)",
};

export const MIN_TOUCH_SIZE = 44;

/** Returns `hexColor` ("#RRGGBB") at 12% opacity. */
export function getTintColor(hexColor) {
  return `${hexColor}1F`;
}

/** Returns the colours of `tone`: "neutral", "accent", "success", "warning", "error", "solid" or "overPhoto". */
export function getToneColors(palette, tone) {
  if (tone === "neutral") {
    return { foreground: palette.secondaryText, background: palette.control };
  }
  if (tone === "solid") {
    return { foreground: palette.onFill, background: palette.accentFill };
  }
  if (tone === "overPhoto") {
    return { foreground: palette.onPhoto, background: palette.photoScrim };
  }
  return { foreground: palette[tone], background: palette[`${tone}Tint`] };
}
