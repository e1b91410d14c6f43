export const UPLOAD_CONTENT_TYPE = "image/jpeg";
export const MAX_UPLOAD_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_DAILY_PHOTO_COUNT = 20;
export const MAX_REVIEW_PHOTO_COUNT = 50;

/** The largest image that the server decodes. The app sends at most 2048x2048. */
export const MAX_UPLOAD_PIXEL_COUNT = 50_000_000;

/** The largest original that the app resizes. A 200-megapixel phone camera stays under both limits. */
export const MAX_ORIGINAL_PIXEL_COUNT = 250_000_000;
export const MAX_ORIGINAL_BYTE_COUNT = 100 * 1024 * 1024;
