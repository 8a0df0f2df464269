/** The byte that precedes each marker code. */
export const MARKER_PREFIX = 0xff;
export const PROGRESSIVE_FRAME = 0xc2;
export const FIRST_RESTART_MARKER = 0xd0;
const START_OF_IMAGE = 0xd8;
export const END_OF_IMAGE = 0xd9;

/** False for a stuffed zero, a fill byte, and the markers that have no length field. */
function isSegmentMarker(marker: number): boolean {
  const isStandalone = marker >= FIRST_RESTART_MARKER && marker <= START_OF_IMAGE;
  return marker > 0x01 && marker !== MARKER_PREFIX && !isStandalone;
}

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** Skips the contents of segments, since an EXIF thumbnail has markers of its own. */
export function hasJpegMarker(jpeg: Uint8Array, expectedMarker: number): boolean {
  if (!hasJpegSignature(jpeg)) return false;
  for (let offset = 0; offset !== -1;) {
    const marker = jpeg[offset + 1];
    if (marker === expectedMarker) return true;
    if (marker === END_OF_IMAGE) return false;
    const segmentLength = isSegmentMarker(marker)
      ? (jpeg[offset + 2] << 8) | jpeg[offset + 3]
      : null;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + (segmentLength === null ? 1 : 2 + segmentLength));
  }
  return false;
}
