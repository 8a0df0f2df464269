/** The byte that precedes each marker code. */
export const MARKER_PREFIX = 0xff;
export const PROGRESSIVE_FRAME = 0xc2;
export const FIRST_RESTART_MARKER = 0xd0;
const START_OF_IMAGE = 0xd8;
export const END_OF_IMAGE = 0xd9;

export interface JpegSegment {
  readonly marker: number;
  /** Without the length field. */
  readonly payload: Uint8Array;
  readonly endOffset: number;
}

export function isRestartMarker(marker: number): boolean {
  return marker >= FIRST_RESTART_MARKER && marker < START_OF_IMAGE;
}

/** False for a stuffed zero, a fill byte, and the markers that have no length field. */
function isSegmentMarker(marker: number): boolean {
  const isStandalone = marker >= FIRST_RESTART_MARKER && marker <= END_OF_IMAGE;
  return marker > 0x01 && marker !== MARKER_PREFIX && !isStandalone;
}

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** Ends with the end marker. It skips each payload, since an EXIF thumbnail has markers of its own. */
export function* readJpegSegments(jpeg: Uint8Array): Generator<JpegSegment> {
  if (!hasJpegSignature(jpeg)) return;
  for (let offset = 0; offset !== -1;) {
    const marker = jpeg[offset + 1];
    const hasPayload = isSegmentMarker(marker);
    const endOffset = offset + (hasPayload ? 2 + ((jpeg[offset + 2] << 8) | jpeg[offset + 3]) : 1);
    if (hasPayload || marker === END_OF_IMAGE) {
      yield { marker, payload: jpeg.subarray(offset + 4, endOffset), endOffset };
    }
    if (marker === END_OF_IMAGE) return;
    offset = jpeg.indexOf(MARKER_PREFIX, endOffset);
  }
}

export function hasJpegMarker(jpeg: Uint8Array, expectedMarker: number): boolean {
  for (const { marker } of readJpegSegments(jpeg)) {
    if (marker === expectedMarker) return true;
  }
  return false;
}
