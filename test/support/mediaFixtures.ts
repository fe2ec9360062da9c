import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { runFfmpeg, toArguments } from '../../backend/src/services/media/ffmpeg';
import { withTemporaryDirectory } from '../../backend/src/services/storage/temporaryFiles';
import { renderCaptionCard } from '../../dev/node/captionCard';

type FfmpegOptions = Record<string, string | number>;

/** Encodes the outputs of a lavfi `graph` in the format that `extension` implies. */
export function generateMedia(
  graph: string,
  extension: string,
  options: FfmpegOptions = {},
): Promise<Buffer> {
  return withTemporaryDirectory(async (directory) => {
    const outputPath = join(directory, `output.${extension}`);
    await runFfmpeg([...toArguments({ filter_complex: graph, ...options }), outputPath]);
    return readFile(outputPath);
  });
}

export function transcodeMedia(
  bytes: Buffer,
  extension: string,
  options: FfmpegOptions = {},
): Promise<Buffer> {
  return withTemporaryDirectory(async (directory) => {
    const inputPath = join(directory, 'input');
    const outputPath = join(directory, `output.${extension}`);
    await writeFile(inputPath, bytes);
    await runFfmpeg([...toArguments({ i: inputPath, ...options }), outputPath]);
    return readFile(outputPath);
  });
}

/** One second of black, then three seconds of the lavfi source `sourceName`. */
export function generateVideoOpeningOnBlack(sourceName: string): Promise<Buffer> {
  const graph = `color=black:s=320x240:d=1[opening];${sourceName}=s=320x240:d=3[content];[opening][content]concat`;
  return generateMedia(graph, 'mp4', { pix_fmt: 'yuv420p' });
}

/** A 640 × 480 drawing, always the same, with `label` in a small box. */
export async function renderLabeledTemplate(label: string): Promise<Sharp> {
  const drawing = `<svg width="640" height="480"><rect width="640" height="480" fill="#7dd3fc"/>
    <circle cx="500" cy="110" r="70" fill="#fde047"/><path d="M0 480 190 130 340 350 450 250 640 480z" fill="#14532d"/></svg>`;
  const labelBox = await sharp(await renderCaptionCard(label))
    .resize(100)
    .toBuffer();
  return sharp(
    await sharp(Buffer.from(drawing))
      .composite([{ input: labelBox, left: 150, top: 300 }])
      .toBuffer(),
  );
}
