/** Frankfurt: personal data stays in the EU, one short hop from Greek networks. */
export const FUNCTIONS_REGION = "europe-west3";

export const APP_NAME = "Glendi";
export const APP_SCHEME = "glendi";
export const APP_BUNDLE_ID = "app.glendi.guide";
