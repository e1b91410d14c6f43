import { Appearance } from "react-native";

// A phone draws neither a focus ring inside a field nor react-native-web's teal switch thumb.
const PHONE_STYLES = `
  input, textarea { outline: none; }
  div:has(> input[role="switch"]) > div:nth-child(2) { background-color: #FFFFFF !important; }
`;

/** Removes the differences between react-native-web and a phone that the app would otherwise meet. */
export function applyBrowserAdjustments() {
  // On a phone, this method themes the keyboard and the system dialogs.
  Appearance.setColorScheme = () => {};
  globalThis.document.head.insertAdjacentHTML(
    "beforeend",
    `<style>${PHONE_STYLES}</style>`,
  );
}
