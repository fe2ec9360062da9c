const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const APP0 = 0xe0;
const APP2 = 0xe2;
const APP14 = 0xee;
const APP15 = 0xef;
const MAX_SEGMENT_LENGTH = 0xffff;
const ICC_IDENTIFIER = 'ICC_PROFILE\0';
/** The application segments that affect how the pixels are displayed. */
const IDENTIFIER_BY_KEPT_MARKER: Record<number, string> = {
  [APP0]: 'JFIF\0',
  [APP2]: ICC_IDENTIFIER,
  [APP14]: 'Adobe',
};

/** False for what follows 0xFF inside a scan: a stuffed zero, a fill byte or a restart marker. */
function isSegmentMarker(code: number): boolean {
  return code !== 0 && code !== MARKER_PREFIX && (code < 0xd0 || code > 0xd7);
}

/** -1 when no marker follows `startOffset`. */
function findMarkerOffset(bytes: Buffer, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && !isSegmentMarker(bytes[offset + 1] ?? 0))
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  return offset;
}

function isMetadataSegment(marker: number, payload: Buffer): boolean {
  if (marker < APP0 || marker > APP15) return marker === COMMENT;
  const identifier = IDENTIFIER_BY_KEPT_MARKER[marker];
  return !identifier || payload.toString('latin1', 0, identifier.length) !== identifier;
}

/**
 * Removes EXIF, XMP, IPTC and comments without re-encoding. Bytes after the image are removed too, because
 * phones append depth maps and motion videos that have metadata of their own. Null without an end marker.
 */
export function stripJpegMetadata(bytes: Buffer): Buffer | null {
  const segments = [bytes.subarray(0, MARKER_LENGTH)];
  let offset = findMarkerOffset(bytes, MARKER_LENGTH);
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    const payloadOffset = offset + MARKER_LENGTH + 2;
    if (offset === -1 || payloadOffset > bytes.length) return null;
    const marker = bytes.readUInt8(offset + 1);
    const endOffset = offset + MARKER_LENGTH + bytes.readUInt16BE(offset + MARKER_LENGTH);
    const nextOffset = findMarkerOffset(bytes, endOffset);
    if (!isMetadataSegment(marker, bytes.subarray(payloadOffset, endOffset)))
      segments.push(bytes.subarray(offset, marker === START_OF_SCAN ? nextOffset : endOffset));
    offset = nextOffset;
  }
  return Buffer.concat([...segments, bytes.subarray(offset, offset + MARKER_LENGTH)]);
}

export function appendEndMarker(bytes: Buffer): Buffer {
  return Buffer.concat([bytes, Buffer.from([MARKER_PREFIX, END_OF_IMAGE])]);
}

/**
 * Declares the colour space of `bytes` without converting the pixels, which sharp cannot do. A profile that
 * exceeds one segment is omitted; those of phone cameras are under 1 KB.
 */
export function attachIccProfile(bytes: Buffer, profile: Buffer): Buffer {
  const payload = Buffer.concat([Buffer.from(`${ICC_IDENTIFIER}\x01\x01`, 'latin1'), profile]);
  if (payload.length + 2 > MAX_SEGMENT_LENGTH) return bytes;
  const header = Buffer.from([MARKER_PREFIX, APP2, 0, 0]);
  header.writeUInt16BE(payload.length + 2, MARKER_LENGTH);
  return Buffer.concat([bytes.subarray(0, MARKER_LENGTH), header, payload, bytes.subarray(MARKER_LENGTH)]);
}
