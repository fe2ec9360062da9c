import { chunk } from 'es-toolkit';

import type { Frame } from '../frames';
import { hashPatches, type PatchHash } from './patchHashes';

const REFERENCE_AREA = 320 ** 2;
const MAX_REFERENCE_PATCH_COUNT = 128;
const PATCH_BYTE_COUNT = 14;

function encodePatch({ x, y, size, highBits, lowBits }: PatchHash): Buffer {
  const bytes = Buffer.alloc(PATCH_BYTE_COUNT);
  bytes.writeUInt16BE(x, 0);
  bytes.writeUInt16BE(y, 2);
  bytes.writeUInt16BE(size, 4);
  bytes.writeInt32BE(highBits, 6);
  bytes.writeInt32BE(lowBits, 10);
  return bytes;
}

function decodePatch(bytes: Buffer): PatchHash {
  return {
    x: bytes.readUInt16BE(0),
    y: bytes.readUInt16BE(2),
    size: bytes.readUInt16BE(4),
    highBits: bytes.readInt32BE(6),
    lowBits: bytes.readInt32BE(10),
  };
}

/** The patch hashes of a format's picture without captions, in base64. */
export async function hashFormat(frame: Frame): Promise<string> {
  const patches = await hashPatches(frame, REFERENCE_AREA, MAX_REFERENCE_PATCH_COUNT);
  return Buffer.concat(patches.map(encodePatch)).toString('base64');
}

export function decodeFormatHash(formatHash: string): PatchHash[] {
  return chunk([...Buffer.from(formatHash, 'base64')], PATCH_BYTE_COUNT).map((bytes) =>
    decodePatch(Buffer.from(bytes)),
  );
}
