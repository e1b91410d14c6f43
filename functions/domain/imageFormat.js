// File names and MIME types are labels that any app can set, so the format is read from the content.

const HEIC_BRANDS = ["heic", "heix", "heim", "heis", "hevc", "hevx"];
const MAX_FILE_TYPE_BOX_LENGTH = 256;
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

function readFourCharacterCode(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function readUint16(bytes, offset) {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

function hasHeicBrand(bytes) {
  if (readFourCharacterCode(bytes, 4) !== "ftyp") return false;
  const boxLength = Math.min(readUint16(bytes, 2), MAX_FILE_TYPE_BOX_LENGTH);
  for (let offset = 8; offset < boxLength; offset += 4) {
    if (HEIC_BRANDS.includes(readFourCharacterCode(bytes, offset))) return true;
  }
  return false;
}

/** Returns "jpeg" or "heic" for the Uint8Array `bytes`, or null for any other content. */
export function detectImageFormat(bytes) {
  if (
    bytes[0] === MARKER_PREFIX &&
    bytes[1] === START_OF_IMAGE &&
    bytes[2] === MARKER_PREFIX
  )
    return "jpeg";
  return hasHeicBrand(bytes) ? "heic" : null;
}

/** Skips the header segments, whose EXIF thumbnail has markers of its own. Returns -1 if there is no scan. */
function findScanOffset(bytes) {
  let offset = 2;
  while (offset < bytes.length) {
    const isPadding =
      bytes[offset] !== MARKER_PREFIX || bytes[offset + 1] === MARKER_PREFIX;
    if (!isPadding && bytes[offset + 1] === START_OF_SCAN) return offset;
    offset += isPadding ? 1 : 2 + readUint16(bytes, offset + 2);
  }
  return -1;
}

/**
 * Returns whether the JPEG in `bytes` lacks its end marker. The marker need not be last, because a motion photo
 * appends its video.
 */
export function isJpegTruncated(bytes) {
  const scanOffset = findScanOffset(bytes);
  if (scanOffset === -1) return true;

  let offset = bytes.lastIndexOf(END_OF_IMAGE);
  while (offset > scanOffset) {
    if (bytes[offset - 1] === MARKER_PREFIX) return false;
    offset = bytes.lastIndexOf(END_OF_IMAGE, offset - 1);
  }
  return true;
}
