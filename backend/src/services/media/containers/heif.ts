/** True when the leading `ftyp` box lists a brand of image sequences, as in an animated AVIF. */
export function isHeifSequence(bytes: Buffer): boolean {
  const brands = bytes.toString('latin1', 8, bytes.readUInt32BE(0));
  return /avis|msf1/.test(brands);
}
