const REDACTIONS = [
  // A query or fragment holds the signature of an upload URL and the token of a sign-in link.
  { pattern: /(\b[a-z][a-z\d+.-]*:\/\/[^\s?#]*)[?#]\S*/gi, replacement: "$1" },
  { pattern: /[^\s"<>(),;:]+(@|%40)[^\s"<>(),;:/]+/g, replacement: "[email]" },
  // ID tokens, push tokens, link tokens and document ids.
  { pattern: /[\w-]{28,}([.:][\w-]+)*/g, replacement: "[token]" },
  // Validation and parser errors quote their input, which can be a message or a caption.
  { pattern: /"[\s\S]*"/g, replacement: "[text]" },
];

export function scrubText(text) {
  let scrubbedText = text;
  for (const { pattern, replacement } of REDACTIONS) {
    scrubbedText = scrubbedText.replace(pattern, replacement);
  }
  return scrubbedText;
}

function scrubException(exception) {
  return { ...exception, value: exception.value && scrubText(exception.value) };
}

/** Returns the Sentry `event` without the fields that can hold personal data, and with its messages redacted. */
export function scrubEvent(event) {
  const { breadcrumbs, extra, request, user, ...retainedFields } = event;
  return {
    ...retainedFields,
    message: event.message && scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values.map(scrubException),
    },
  };
}
