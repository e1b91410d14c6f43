/** The palette keys of each variant of PillButton and RoundIconButton. */
export const BUTTON_VARIANTS = {
  primary: { content: "onFill", fill: "accentFill" },
  success: { content: "onFill", fill: "successFill" },
  danger: { content: "onFill", fill: "errorFill" },
  tinted: { content: "accent", fill: "accentTint" },
  control: { content: "text", fill: "control" },
  overPhoto: { content: "onPhoto", fill: "photoScrim" },
  outline: { content: "text", border: "inputBorder" },
  dangerOutline: { content: "error", fill: "errorTint", border: "error" },
  text: { content: "accent" },
  subtle: { content: "secondaryText" },
};

export function getButtonAppearance(palette, variant) {
  const { content, fill, border } = BUTTON_VARIANTS[variant];
  return {
    contentColor: palette[content],
    surfaceStyle: {
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: palette[fill],
      borderColor: palette[border],
      borderWidth: border ? 1 : 0,
    },
  };
}
