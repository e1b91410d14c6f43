import { AwsClient } from "aws4fetch";
import { createUnavailableError } from "../common/errors.js";
import { getSetting } from "../common/settings.js";
import { splitIntoChunks } from "../domain/chunks.js";

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;
const PARALLEL_DELETE_COUNT = 20;
const NOT_FOUND_STATUS = 404;

function readXmlElements(xml, name) {
  return [...xml.matchAll(new RegExp(`<${name}>(.*?)</${name}>`, "gs"))].map(
    ([, content]) => content,
  );
}

// Our keys hold only letters, digits, "-", "." and "/", so neither the XML nor the URL escapes them.
function parseObjectList(xml) {
  return readXmlElements(xml, "Contents").map((entry) => ({
    key: readXmlElements(entry, "Key")[0],
    modifiedAt: Date.parse(readXmlElements(entry, "LastModified")[0]),
  }));
}

/** A client of the S3 API for the bucket at `bucketUrl`. Every failure is thrown as `unavailable`. */
export function createObjectStore({
  bucketUrl,
  region,
  accessKeyId,
  secretAccessKey,
}) {
  const baseUrl = bucketUrl.replace(/\/+$/, "");
  const client = new AwsClient({
    service: "s3",
    region,
    accessKeyId,
    secretAccessKey,
    retries: RETRY_COUNT,
  });

  /** Resolves with the response body, or null if `isKeyOptional` and the key does not exist. */
  async function sendRequest(
    method,
    path,
    { isKeyOptional = false, ...options } = {},
  ) {
    try {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response = await client.fetch(`${baseUrl}${path}`, {
        method,
        signal,
        ...options,
      });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.ok) return body;
      if (
        isKeyOptional &&
        response.status === NOT_FOUND_STATUS &&
        body.includes("NoSuchKey")
      )
        return null;
      throw new Error(
        `HTTP status ${response.status}: ${body.toString().slice(0, 500)}`,
      );
    } catch (error) {
      throw createUnavailableError(
        `A ${method} request to the object store failed`,
        error,
      );
    }
  }

  function deleteObject(key) {
    return sendRequest("DELETE", `/${key}`, { isKeyOptional: true });
  }

  async function listObjects(prefix) {
    const objects = [];
    const parameters = new URLSearchParams({ "list-type": "2", prefix });
    for (;;) {
      const xml = String(await sendRequest("GET", `?${parameters}`));
      objects.push(...parseObjectList(xml));
      if (readXmlElements(xml, "IsTruncated")[0] !== "true") return objects;
      parameters.set("start-after", objects.at(-1).key);
    }
  }

  return {
    deleteObject,
    listObjects,

    async listKeys(prefix) {
      const objects = await listObjects(prefix);
      return objects.map(({ key }) => key);
    },

    /** Resolves with a Buffer, or null if `key` does not exist. */
    getObject(key) {
      return sendRequest("GET", `/${key}`, { isKeyOptional: true });
    },

    putObject(key, body, headers) {
      return sendRequest("PUT", `/${key}`, { body, headers });
    },

    async deleteObjects(keys) {
      for (const keyChunk of splitIntoChunks(keys, PARALLEL_DELETE_COUNT)) {
        await Promise.all(keyChunk.map(deleteObject));
      }
    },

    /** Returns a URL that accepts a PUT of exactly `byteCount` bytes of `contentType` at `key`, until it expires. */
    async signUploadUrl(key, { byteCount, contentType, lifetimeSeconds }) {
      const request = await client.sign(
        `${baseUrl}/${key}?X-Amz-Expires=${lifetimeSeconds}`,
        {
          method: "PUT",
          headers: {
            "Content-Length": String(byteCount),
            "Content-Type": contentType,
          },
          // Without allHeaders, aws4fetch signs only the host.
          aws: { signQuery: true, allHeaders: true },
        },
      );
      return request.url;
    },
  };
}

export function getObjectStore() {
  return createObjectStore({
    bucketUrl: getSetting("OBJECT_STORE_URL"),
    region: getSetting("OBJECT_STORE_REGION"),
    accessKeyId: getSetting("OBJECT_STORE_ACCESS_KEY_ID"),
    secretAccessKey: getSetting("OBJECT_STORE_SECRET_ACCESS_KEY"),
  });
}
