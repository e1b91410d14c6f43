import { createTextSchema } from "./fieldSchemas.js";
import { MAX_CAPTION_LENGTH } from "./photoLimits.js";

export const captionSchema = createTextSchema({
  minLength: 0,
  maxLength: MAX_CAPTION_LENGTH,
});
