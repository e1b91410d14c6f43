/* Removes the decorations that react-native-web adds and a phone does not draw. */
input,
textarea {
  outline: none;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: #ffffff !important;
}
