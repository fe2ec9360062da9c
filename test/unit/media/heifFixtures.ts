import { generateMedia } from '../../support/mediaFixtures';

// Neither sharp nor ffmpeg 4.4 writes HEIC or animated AVIF, so these functions repackage MP4 files.

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createBox(type: string, ...fields: (Buffer | string | number[])[]) {
  const payload = Buffer.concat(fields.map((field) => Buffer.from(field)));
  return Buffer.concat([encodeUint32(payload.length + 8), Buffer.from(type), payload]);
}

function findBox(bytes: Buffer, type: string) {
  const offset = bytes.indexOf(type) - 4;
  return bytes.subarray(offset, offset + bytes.readUInt32BE(offset));
}

/** A 128 × 64 HEIC whose left half is red and right half blue, with a counterclockwise rotation property. */
export async function generateHeic(quarterTurnCount: number) {
  const graph = 'color=blue:s=128x64,drawbox=w=64:h=64:c=red:t=fill';
  const mp4 = await generateMedia(graph, 'mp4', { 'frames:v': 1, 'c:v': 'libx265', 'tag:v': 'hvc1' });
  const mediaData = findBox(mp4, 'mdat');
  const versionAndFlags = [0, 0, 0, 0];
  const itemId = [0, 1];
  const itemCount = [0, 1];
  const properties = [
    findBox(mp4, 'hvcC'),
    createBox('ispe', versionAndFlags, encodeUint32(128), encodeUint32(64)),
    createBox('irot', [quarterTurnCount]),
  ];
  const createHeader = (dataOffset: number) => {
    const extent = Buffer.concat([encodeUint32(dataOffset), encodeUint32(mediaData.length - 8)]);
    const metadata = createBox(
      'meta',
      versionAndFlags,
      createBox('hdlr', Buffer.alloc(8), 'pict', Buffer.alloc(13)),
      createBox('pitm', versionAndFlags, itemId),
      createBox('iloc', versionAndFlags, [0x44, 0], itemCount, itemId, [0, 0, 0, 1], extent),
      createBox(
        'iinf',
        versionAndFlags,
        itemCount,
        createBox('infe', [2, 0, 0, 0], itemId, [0, 0], 'hvc1\0'),
      ),
      createBox(
        'iprp',
        createBox('ipco', ...properties),
        createBox('ipma', versionAndFlags, encodeUint32(1), itemId, [properties.length, 0x81, 0x02, 0x83]),
      ),
    );
    return Buffer.concat([createBox('ftyp', 'heic\0\0\0\0mif1heic'), metadata]);
  };
  return Buffer.concat([createHeader(createHeader(0).length + 8), mediaData]);
}

/** Five 64 × 64 frames whose left half is transparent. */
export async function generateAnimatedAvif() {
  const graph = 'testsrc2=s=64x64:r=5:d=1;color=white:s=64x64:r=5:d=1,drawbox=w=32:h=64:c=black:t=fill';
  return generateMedia(graph, 'mp4', { 'c:v': 'libaom-av1', 'cpu-used': 8, brand: 'avis' });
}
