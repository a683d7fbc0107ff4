const MARKER_PREFIX = 0xff;
// Baseline, extended sequential and progressive: the frame types that common decoders support.
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
// Marker (2 bytes), length (2), precision (1), height (2), width (2).
const FRAME_HEADER_BYTES = 9;

export function hasJpegSignature(bytes) {
  return bytes[0] === MARKER_PREFIX && bytes[1] === 0xd8;
}

/**
 * Follows the segment lengths to the frame header. Returns undefined at the first invalid segment
 * instead of searching for the next one, so a damaged upload cannot block the event loop.
 */
export function readJpegDimensions(bytes) {
  let offset = 2;
  while (offset + FRAME_HEADER_BYTES <= bytes.length && bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      return { height: bytes.readUInt16BE(offset + 5), width: bytes.readUInt16BE(offset + 7) };
    }
    const isFillByte = marker === MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + bytes.readUInt16BE(offset + 2);
  }
  return undefined;
}
