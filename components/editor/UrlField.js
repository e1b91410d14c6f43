import TextField from "../TextField";

export default function UrlField(fieldProps) {
  return (
    <TextField
      icon="link"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
