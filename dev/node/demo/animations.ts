import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runFfmpeg, toArguments } from '../../../backend/src/services/media/ffmpeg';
import { withTemporaryDirectory } from '../../../backend/src/services/storage/temporaryFiles';

export const ANIMATION_WIDTH = 480;
const FRAMES_PER_SECOND = 20;

export interface Animation {
  extension: 'gif' | 'mp4';
  durationSeconds: number;
  /** An ffmpeg filter chain that moves the picture under the captions and keeps its size. */
  pictureFilter: string;
  /** An ffmpeg filter graph whose first input is the captioned picture. */
  outputFilter: string;
}

const GIF_PALETTE_FILTER =
  'split[frames][samples];[samples]palettegen[palette];[frames][palette]paletteuse=dither=none';

export const BOUNCING_GIF: Animation = {
  extension: 'gif',
  durationSeconds: 0.8,
  pictureFilter:
    'scale=iw*1.1:-1,rotate=0.05*sin(2*PI*t/0.8),crop=iw/1.1:ih/1.1:y=(ih-oh)/2+10*sin(4*PI*t/0.8)',
  outputFilter: GIF_PALETTE_FILTER,
};

export const DAY_AND_NIGHT_GIF: Animation = {
  extension: 'gif',
  durationSeconds: 1.6,
  pictureFilter:
    'eq=eval=frame:brightness=-0.35*sin(PI*t/1.6)^2:saturation=1-0.6*sin(PI*t/1.6)^2:gamma_b=1+0.5*sin(PI*t/1.6)^2',
  outputFilter: GIF_PALETTE_FILTER,
};

// Four sawtooth notes of 0.6 s, each a semitone lower; the last is held with vibrato.
const TROMBONE_PHASE = '233*2^(-min(floor(t/0.6),3)/12)*t+gt(t,1.8)*0.2*sin(2*PI*6*t)';
const TROMBONE_VOLUME = 'if(lt(t,1.8),abs(sin(PI*t/0.6)),sin(PI*(t-1.8)/1.7))';

export const SAD_TROMBONE_VIDEO: Animation = {
  extension: 'mp4',
  durationSeconds: 3.5,
  pictureFilter: `zoompan=z='1+0.12*min(floor(it/0.6),3)':x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:d=1:s=${ANIMATION_WIDTH}x${ANIMATION_WIDTH}:fps=${FRAMES_PER_SECOND}`,
  outputFilter: `format=yuv420p;aevalsrc='0.6*(mod(${TROMBONE_PHASE},1)-0.5)*${TROMBONE_VOLUME}',lowpass=1200`,
};

/** `picture` and `captionOverlay` are PNGs of the same size. */
export function renderAnimation(
  animation: Animation,
  picture: Buffer,
  captionOverlay: Buffer,
): Promise<Buffer> {
  return withTemporaryDirectory(async (directory) => {
    const picturePath = join(directory, 'picture.png');
    const overlayPath = join(directory, 'overlay.png');
    const outputPath = join(directory, `output.${animation.extension}`);
    await writeFile(picturePath, picture);
    await writeFile(overlayPath, captionOverlay);
    const { durationSeconds, pictureFilter, outputFilter } = animation;
    await runFfmpeg([
      ...toArguments({ loop: 1, framerate: FRAMES_PER_SECOND, t: durationSeconds, i: picturePath }),
      ...toArguments({ i: overlayPath }),
      ...toArguments({
        filter_complex: `[0]${pictureFilter}[moving];[moving][1]overlay=format=rgb,${outputFilter}`,
        t: durationSeconds,
      }),
      outputPath,
    ]);
    return readFile(outputPath);
  });
}
