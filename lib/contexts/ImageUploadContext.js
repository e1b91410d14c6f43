import { createContext } from "react";

/** The result of useContentImageUpload. An editor form owns it, so that Save waits for its image field's upload. */
export const ImageUploadContext = createContext(null);
