import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';

import { captionGif } from '../../backend/src/services/maker/captionImage';
import { captionVideo } from '../../backend/src/services/maker/captionVideo';
import { runFfmpeg } from '../../backend/src/services/media/ffmpeg';
import { probeMedia } from '../../backend/src/services/media/probeMedia';
import { isPortableVideo } from '../../backend/src/services/media/videoArguments';
import { findColor, OVERLAY_COLOR, renderOverlay } from '../support/captionFixtures';

const TOP_QUARTER = { left: 0, top: 0, right: expect.closeTo(1, 1), bottom: expect.closeTo(0.25, 1) };

async function createTask(extension) {
  const directory = await mkdtemp(join(tmpdir(), 'quipstash-burn-in-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const overlayPath = join(directory, 'overlay');
  await writeFile(overlayPath, await renderOverlay({ width: 400, height: 400 }));
  const [basePath, outputPath] = ['base', 'output'].map((name) => join(directory, `${name}.${extension}`));
  return { basePath, overlayPath, outputPath, timeoutMs: 100_000 };
}

function writeClip(path, filterGraph, outputArguments = []) {
  return runFfmpeg(['-filter_complex', filterGraph, '-t', '1', ...outputArguments, path]);
}

async function findCaptionInVideo(path, tolerance) {
  await runFfmpeg(['-ss', '0.5', '-i', path, '-frames:v', '1', `${path}.png`]);
  return findColor(await readFile(`${path}.png`), OVERLAY_COLOR, tolerance);
}

describe('captionVideo', () => {
  test('keeps every frame and the sound, in a format that needs no second encoding', async () => {
    const task = await createTask('mp4');
    await writeClip(task.basePath, 'color=gray:320x240:10;sine');

    await captionVideo(task);

    const { videoStreams, audioStreams } = await probeMedia(task.outputPath);
    expect(videoStreams.filter(isPortableVideo)).toMatchObject([{ nb_read_packets: 10 }]);
    expect(audioStreams).toMatchObject([{ codec_name: 'aac' }]);
  });

  test.for([
    ['BT.709', ['-colorspace', 'bt709']],
    ['BT.601', ['-colorspace', 'bt470bg']],
    ['full-range', ['-pix_fmt', 'yuvj420p']],
    ['untagged', []],
  ])('keeps the color of a caption on %s video', async ([, colorArguments]) => {
    const task = await createTask('mp4');
    await writeClip(task.basePath, 'color=gray:320x240:10', colorArguments);

    await captionVideo(task);

    expect(await findCaptionInVideo(task.outputPath, 5)).toMatchObject(TOP_QUARTER);
  });

  test('captions a rotated phone recording upright', async () => {
    const task = await createTask('mp4');
    await writeClip(task.outputPath, 'color=gray:320x240:10');
    await runFfmpeg(['-i', task.outputPath, '-c', 'copy', '-metadata:s:v', 'rotate=90', task.basePath]);

    await captionVideo(task);

    const { videoStreams } = await probeMedia(task.outputPath);
    expect(videoStreams).toMatchObject([{ width: 240, height: 320, side_data_list: [] }]);
    expect(await findCaptionInVideo(task.outputPath)).toMatchObject(TOP_QUARTER);
  });

  test('caps the long edge at 2048 pixels', async () => {
    const task = await createTask('mp4');
    await writeClip(task.basePath, 'color=gray:2560x354:2');

    await captionVideo(task);

    expect((await probeMedia(task.outputPath)).videoStreams).toMatchObject([{ width: 2048, height: 282 }]);
  });
});

describe('captionGif', () => {
  function writeGif(path, options) {
    const frames = ['black', 'white', 'navy'].map((background) => ({
      create: { width: 101, height: 77, channels: 3, background },
    }));
    return sharp(frames, { join: { animated: true } })
      .gif(options)
      .toFile(path);
  }

  test('keeps uneven delays and the loop count', async () => {
    const task = await createTask('gif');
    const timing = { delay: [50, 200, 1500], loop: 3 };
    await writeGif(task.basePath, timing);

    await captionGif(task);

    expect(await sharp(task.outputPath).metadata()).toMatchObject({ ...timing, width: 101, height: 77 });
  });

  test("draws a color that the base's palette lacks on every frame", async () => {
    const task = await createTask('gif');
    await writeGif(task.basePath);

    await captionGif(task);

    for (const page of [0, 1, 2]) {
      const frame = await sharp(task.outputPath, { page }).png().toBuffer();
      expect(await findColor(frame, OVERLAY_COLOR, 5)).toMatchObject(TOP_QUARTER);
    }
  });

  test('scales down a GIF that would exceed the size limit', async () => {
    const task = await createTask('gif');
    await writeClip(task.basePath, 'color=gray:200x300:10,noise=alls=80:allf=t');

    await captionGif(task, 100_000);

    const { width, height, pages } = await sharp(task.outputPath).metadata();
    expect((await stat(task.outputPath)).size).toBeLessThanOrEqual(100_000);
    expect([pages, height / width]).toEqual([10, expect.closeTo(1.5, 1)]);
  });
});
