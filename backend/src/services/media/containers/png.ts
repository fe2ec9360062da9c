import { createDamagedRefusal } from '../mediaRefusals';

const SIGNATURE_LENGTH = 8;
/** The length, type and checksum fields of a chunk. */
const CHUNK_OVERHEAD = 12;
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const DISPLAY_CHUNK_TYPES = ['gAMA', 'cHRM', 'sRGB', 'iCCP', 'cICP', 'sBIT', 'pHYs'];
const ANIMATION_CHUNK_TYPES = ['acTL', 'fcTL', 'fdAT'];
const KEPT_CHUNK_TYPES = new Set([...PIXEL_CHUNK_TYPES, ...DISPLAY_CHUNK_TYPES, ...ANIMATION_CHUNK_TYPES]);

/** Removes EXIF, text, private chunks and trailing bytes without re-encoding. Refuses a truncated file. */
export function stripPngMetadata(bytes: Buffer): Buffer {
  const chunks = [bytes.subarray(0, SIGNATURE_LENGTH)];
  let offset = SIGNATURE_LENGTH;
  while (offset + CHUNK_OVERHEAD <= bytes.length) {
    const endOffset = offset + CHUNK_OVERHEAD + bytes.readUInt32BE(offset);
    const chunkType = bytes.toString('latin1', offset + 4, offset + 8);
    if (KEPT_CHUNK_TYPES.has(chunkType)) chunks.push(bytes.subarray(offset, endOffset));
    if (chunkType === 'IEND') return Buffer.concat(chunks);
    offset = endOffset;
  }
  throw createDamagedRefusal();
}
