export const STREAM_ERROR_TITLE = "Can't play this track";
export const BUFFERING_LABEL = "Loading…";
export const CONNECTION_REQUIRED_MESSAGE = "Playing needs a connection.";
