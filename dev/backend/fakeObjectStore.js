// An in-memory S3 server with one bucket. Anyone can read a key under media/; every other request needs a signature.
import { Buffer } from "node:buffer";
import { once } from "node:events";
import { readFile, readdir } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { hasValidSignature } from "./s3Signature.js";

const BUCKET_NAME = "glendi";
const MAX_LIST_KEY_COUNT = 1000;
const SEED_CONTENT_TYPES = {
  ".jpg": "image/jpeg",
  ".png": "image/png",
  ".webp": "image/webp",
  ".mp3": "audio/mpeg",
  ".m4a": "audio/mp4",
  ".mp4": "video/mp4",
  ".webm": "video/webm",
};
const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "GET, HEAD, PUT",
  "Access-Control-Allow-Headers": "*",
};

function createXmlReply(status, xml) {
  return { status, headers: { "Content-Type": "application/xml" }, body: xml };
}

function createErrorReply(status, code) {
  return createXmlReply(status, `<Error><Code>${code}</Code></Error>`);
}

function createListReply(objects, searchParams) {
  const prefix = searchParams.get("prefix") ?? "";
  const startAfterKey = searchParams.get("start-after") ?? "";
  const keys = [...objects.keys()]
    .filter((key) => key.startsWith(prefix) && key > startAfterKey)
    .sort();
  const contents = keys
    .slice(0, MAX_LIST_KEY_COUNT)
    .map(
      (key) =>
        `<Contents><Key>${key}</Key><LastModified>${objects.get(key).modifiedAt.toISOString()}</LastModified></Contents>`,
    );
  const isTruncated = keys.length > MAX_LIST_KEY_COUNT;
  return createXmlReply(
    200,
    `<ListBucketResult><IsTruncated>${isTruncated}</IsTruncated>${contents.join("")}</ListBucketResult>`,
  );
}

function createObjectReply({ body, headers }, rangeHeader = "") {
  const [, firstText, lastText] = /^bytes=(\d*)-(\d*)$/.exec(rangeHeader) ?? [];
  if (!firstText && !lastText) return { status: 200, headers, body };

  const start = firstText
    ? Number(firstText)
    : Math.max(body.length - Number(lastText), 0);
  const end =
    firstText && lastText
      ? Math.min(Number(lastText) + 1, body.length)
      : body.length;
  if (start >= end) return createErrorReply(416, "InvalidRange");
  return {
    status: 206,
    headers: {
      ...headers,
      "Content-Range": `bytes ${start}-${end - 1}/${body.length}`,
    },
    body: body.subarray(start, end),
  };
}

function createStoredObject(
  body,
  contentType = "application/octet-stream",
  cacheControl = "max-age=60",
) {
  return {
    body,
    modifiedAt: new Date(),
    headers: {
      "Content-Type": contentType,
      "Cache-Control": cacheControl,
      "Accept-Ranges": "bytes",
    },
  };
}

async function loadSeedObjects(seedDirectory) {
  const objects = new Map();
  for (const relativePath of await readdir(seedDirectory, {
    recursive: true,
  })) {
    const contentType = SEED_CONTENT_TYPES[path.extname(relativePath)];
    if (!contentType) continue;
    const body = await readFile(path.join(seedDirectory, relativePath));
    objects.set(
      `media/seed/${relativePath.replaceAll(path.sep, "/")}`,
      createStoredObject(body, contentType),
    );
  }
  return objects;
}

async function handleRequest(request, objects, credentials) {
  const { method, headers } = request;
  if (method === "OPTIONS") return { status: 200 };

  const url = new URL(request.url, `http://${headers.host}`);
  const [, bucketName, ...keySegments] = decodeURIComponent(url.pathname).split(
    "/",
  );
  const key = keySegments.join("/");
  const requestBody = await buffer(request);
  if (bucketName !== BUCKET_NAME) return createErrorReply(404, "NoSuchBucket");

  const isRead = method === "GET" || method === "HEAD";
  const isPublicRead = isRead && key.startsWith("media/");
  if (!isPublicRead && !hasValidSignature(request, url, credentials))
    return createErrorReply(403, "AccessDenied");

  if (isRead && key === "") return createListReply(objects, url.searchParams);
  if (isRead && objects.has(key))
    return createObjectReply(objects.get(key), headers.range);
  if (isRead) return createErrorReply(404, "NoSuchKey");
  if (method === "PUT") {
    objects.set(
      key,
      createStoredObject(
        requestBody,
        headers["content-type"],
        headers["cache-control"],
      ),
    );
    return { status: 200 };
  }
  if (method === "DELETE") {
    objects.delete(key);
    return { status: 204 };
  }
  return createErrorReply(405, "MethodNotAllowed");
}

/** Serves the media files under the path `seedDirectory`, if given, as `media/seed/**`. The returned `url` includes the bucket. */
export async function startFakeObjectStore({
  host,
  port,
  seedDirectory,
  accessKeyId,
  secretAccessKey,
  region,
}) {
  const objects = seedDirectory
    ? await loadSeedObjects(seedDirectory)
    : new Map();
  const server = createServer(async (request, response) => {
    const reply = await handleRequest(request, objects, {
      accessKeyId,
      secretAccessKey,
      region,
    })
      // The client closed the connection during an upload, or the path is malformed.
      .catch(() => createErrorReply(400, "InvalidRequest"));
    const body = reply.body ?? "";
    response.writeHead(reply.status, {
      ...CORS_HEADERS,
      ...reply.headers,
      "Content-Length": Buffer.byteLength(body),
    });
    response.end(body);
  });
  await once(server.listen(port, host), "listening");

  return {
    url: `http://${host}:${server.address().port}/${BUCKET_NAME}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
