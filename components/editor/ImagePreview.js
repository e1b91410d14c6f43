import * as v from "valibot";
import { createUrlSchema } from "../../functions/domain/contentSchemas";
import { useServices } from "../../lib/contexts/ServicesContext";
import RemoteImage from "../RemoteImage";

/** A RemoteImage for text that is still being typed. It requests only an address that the form would accept. */
export default function ImagePreview({ urlText, ...imageProps }) {
  const { mediaBaseUrl } = useServices();
  const { success, output } = v.safeParse(
    createUrlSchema(mediaBaseUrl),
    urlText,
  );

  return (
    <RemoteImage
      uri={success ? output : null}
      label="Image preview"
      {...imageProps}
    />
  );
}
