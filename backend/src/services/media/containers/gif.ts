import { createDamagedRefusal } from '../mediaRefusals';

const HEADER_LENGTH = 13;
const HEADER_FLAGS_OFFSET = 10;
const IMAGE_DESCRIPTOR_LENGTH = 10;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const LOOP_EXTENSION_IDENTIFIER = 'NETSCAPE2.0';

function readByte(bytes: Buffer, offset: number): number {
  const value = bytes[offset];
  if (value === undefined) throw createDamagedRefusal();
  return value;
}

function getColorTableLength(flags: number): number {
  const hasColorTable = (flags & 0x80) !== 0;
  return hasColorTable ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** Returns the offset after a chain of length-prefixed sub-blocks. */
function skipSubBlocks(bytes: Buffer, startOffset: number): number {
  let offset = startOffset;
  while (readByte(bytes, offset) > 0) offset += readByte(bytes, offset) + 1;
  return offset + 1;
}

function readImageBlock(bytes: Buffer, offset: number): Buffer {
  const flags = readByte(bytes, offset + IMAGE_DESCRIPTOR_LENGTH - 1);
  const codeSizeOffset = offset + IMAGE_DESCRIPTOR_LENGTH + getColorTableLength(flags);
  return bytes.subarray(offset, skipSubBlocks(bytes, codeSizeOffset + 1));
}

function isPlaybackExtension(block: Buffer): boolean {
  return block[1] === GRAPHIC_CONTROL_LABEL || block.toString('latin1', 3, 14) === LOOP_EXTENSION_IDENTIFIER;
}

/** Removes comments, XMP and trailing bytes without re-encoding. Refuses a file that ends inside a block. */
export function stripGifMetadata(bytes: Buffer): Buffer {
  let offset = HEADER_LENGTH + getColorTableLength(readByte(bytes, HEADER_FLAGS_OFFSET));
  const blocks = [bytes.subarray(0, offset)];
  // Browsers accept a missing trailer and padding between blocks, so such files are in circulation.
  while (offset < bytes.length && bytes[offset] !== TRAILER) {
    if (bytes[offset] === IMAGE_SEPARATOR) {
      const block = readImageBlock(bytes, offset);
      blocks.push(block);
      offset += block.length;
    } else if (bytes[offset] === EXTENSION_INTRODUCER) {
      const block = bytes.subarray(offset, skipSubBlocks(bytes, offset + 2));
      if (isPlaybackExtension(block)) blocks.push(block);
      offset += block.length;
    } else {
      offset += 1;
    }
  }
  return Buffer.concat([...blocks, Buffer.from([TRAILER])]);
}
