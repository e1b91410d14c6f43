// Verifies AWS Signature Version 4. It shares no code with the signer that the functions use, so that a signing fault
// cannot cancel itself out.
import { createHash, createHmac } from "node:crypto";

function encodeComponent(text) {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function computeHmac(key, text) {
  return createHmac("sha256", key).update(text).digest();
}

function parseAmazonDate(text) {
  return Date.parse(
    text.replace(/^(....)(..)(..)T(..)(..)(..)Z$/, "$1-$2-$3T$4:$5:$6Z"),
  );
}

function readSignatureFields({ headers }, { searchParams }) {
  if (searchParams.has("X-Amz-Signature")) {
    return {
      signature: searchParams.get("X-Amz-Signature"),
      credential: searchParams.get("X-Amz-Credential"),
      signedHeaders: searchParams.get("X-Amz-SignedHeaders"),
      signedAt: searchParams.get("X-Amz-Date"),
      lifetimeSeconds: Number(searchParams.get("X-Amz-Expires")),
    };
  }
  const match = /Credential=(\S+), ?SignedHeaders=(\S+), ?Signature=(\w+)/.exec(
    headers.authorization ?? "",
  );
  const [, credential, signedHeaders, signature] = match ?? [];
  return {
    signature,
    credential,
    signedHeaders,
    signedAt: headers["x-amz-date"],
    lifetimeSeconds: 900,
  };
}

function buildCanonicalRequest({ method, headers }, url, signedHeaders) {
  const parameters = new URLSearchParams(url.searchParams);
  parameters.delete("X-Amz-Signature");
  parameters.sort();
  return [
    method,
    url.pathname,
    [...parameters]
      .map((pair) => pair.map(encodeComponent).join("="))
      .join("&"),
    ...signedHeaders.split(";").map((name) => `${name}:${headers[name]}`),
    "",
    signedHeaders,
    headers["x-amz-content-sha256"] ?? "UNSIGNED-PAYLOAD",
  ].join("\n");
}

/** Returns whether `request` carries an unexpired signature made with `credentials`, in its headers or its query. */
export function hasValidSignature(
  request,
  url,
  { accessKeyId, secretAccessKey, region },
) {
  const { signature, credential, signedHeaders, signedAt, lifetimeSeconds } =
    readSignatureFields(request, url);
  if (!signature || !signedHeaders || !signedAt) return false;

  const scopeParts = [signedAt.slice(0, 8), region, "s3", "aws4_request"];
  const scope = scopeParts.join("/");
  const requestHash = createHash("sha256")
    .update(buildCanonicalRequest(request, url, signedHeaders))
    .digest("hex");
  const signingKey = scopeParts.reduce(computeHmac, `AWS4${secretAccessKey}`);
  const expectedSignature = computeHmac(
    signingKey,
    ["AWS4-HMAC-SHA256", signedAt, scope, requestHash].join("\n"),
  );

  return (
    credential === `${accessKeyId}/${scope}` &&
    signature === expectedSignature.toString("hex") &&
    Date.now() <= parseAmazonDate(signedAt) + lifetimeSeconds * 1000
  );
}
