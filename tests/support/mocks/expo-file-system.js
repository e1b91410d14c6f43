// An in-memory file system. Like the library, it throws for a missing file or directory and for an existing target.
import { Buffer } from "node:buffer";

const DOCUMENT_URI = "file:///documents";
const CACHE_URI = "file:///cache";

const contentsByUri = new Map();
const directoryUris = new Set([DOCUMENT_URI, CACHE_URI]);

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join("/");
}

function readContent(uri) {
  if (!contentsByUri.has(uri))
    throw new Error(`The file ${uri} does not exist`);
  return contentsByUri.get(uri);
}

/** Sends an upload once half of its progress is reported. Replace it to delay or fail a transfer. */
export const sendUploadRequest = jest.fn();

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent)
      throw new Error(`The directory ${this.uri} already exists`);
    if (!new File(this.uri).parentDirectory.exists && !intermediates) {
      throw new Error(`The parent of ${this.uri} does not exist`);
    }
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri))
      throw new Error(`The directory ${this.uri} does not exist`);
    listFileUris(`${this.uri}/`).forEach((uri) => contentsByUri.delete(uri));
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf("/")));
  }

  async bytes() {
    return new Uint8Array(readContent(this.uri));
  }

  async copy(destination, { overwrite = false } = {}) {
    if (!destination.parentDirectory.exists)
      throw new Error(`The parent of ${destination.uri} does not exist`);
    if (destination.exists && !overwrite)
      throw new Error(`The file ${destination.uri} already exists`);
    contentsByUri.set(destination.uri, readContent(this.uri));
  }

  delete() {
    readContent(this.uri);
    contentsByUri.delete(this.uri);
  }

  /** Resolves for every HTTP status, as the library does. */
  async upload(url, { httpMethod = "POST", headers, signal, onProgress }) {
    const body = readContent(this.uri);
    const totalBytes = body.length;
    onProgress?.({ bytesSent: totalBytes / 2, totalBytes });
    const response = await sendUploadRequest(
      url,
      { method: httpMethod, headers, body },
      signal,
    );
    if (signal?.aborted) throw new Error("The operation was aborted.");
    onProgress?.({ bytesSent: totalBytes, totalBytes });
    return { status: response.status, body: await response.text() };
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_URI),
  cache: new Directory(CACHE_URI),
};

let cacheFileCount = 0;

/** Writes `bytes` to a new file in `directoryName` under the cache directory, and returns its URI. */
export function writeCacheFile(bytes, directoryName = "ImagePicker") {
  const directory = new Directory(CACHE_URI, directoryName);
  directory.create({ idempotent: true });
  cacheFileCount += 1;
  const uri = `${directory.uri}/image-${cacheFileCount}.jpg`;
  contentsByUri.set(uri, Buffer.from(bytes));
  return uri;
}

function listFileUris(directoryUri) {
  return [...contentsByUri.keys()].filter((uri) =>
    uri.startsWith(directoryUri),
  );
}

export function listDocumentUris() {
  return listFileUris(DOCUMENT_URI);
}

export function listCacheUris() {
  return listFileUris(CACHE_URI);
}

/** Does what the system may do at any time while the app is closed. */
export function clearCacheDirectory() {
  listFileUris(CACHE_URI).forEach((uri) => contentsByUri.delete(uri));
}

export function resetMock() {
  contentsByUri.clear();
  directoryUris.clear();
  directoryUris.add(DOCUMENT_URI).add(CACHE_URI);
  sendUploadRequest
    .mockReset()
    .mockImplementation((url, options) => fetch(url, options));
}

resetMock();
