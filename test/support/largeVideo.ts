import { join } from 'node:path';

import { execa } from 'execa';

/** Writes a 10-second H.264 video just under 100 MB, padded by a constant bitrate, and returns its path. */
export async function writeLargeVideo(directory: string): Promise<string> {
  const path = join(directory, 'large.mp4');
  await execa`ffmpeg -f lavfi -i testsrc2=size=640x360:rate=25:duration=10 -preset ultrafast -pix_fmt yuv420p
    -b:v 82M -minrate 82M -maxrate 82M -bufsize 8M -x264-params nal-hrd=cbr ${path}`;
  return path;
}
