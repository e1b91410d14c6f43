export const STREAM_ERROR_TITLE = "Can't play this track";
export const BUFFERING_LABEL = "Loading…";
export const CONNECTION_REQUIRED_MESSAGE = "Playing needs a connection.";

function padToTwoDigits(number) {
  return String(number).padStart(2, "0");
}

/** Formats whole seconds as "3:07", or from one hour as "1:03:07". */
export function formatPlaybackTime(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padToTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}
