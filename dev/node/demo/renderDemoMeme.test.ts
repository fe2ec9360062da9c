import { execa } from 'execa';
import { expect, test } from 'vitest';

import { DEMO_MEMES } from './demoMemes';
import { renderDemoMeme } from './renderDemoMeme';

test('the demo video has picture and sound', async () => {
  const { bytes } = await renderDemoMeme(DEMO_MEMES.find(({ animation }) => animation?.extension === 'mp4'));

  const { stdout } = await execa({
    input: bytes,
    lines: true,
  })`ffprobe -show_entries stream=codec_type -of csv=p=0 pipe:0`;

  expect(stdout).toEqual(['video', 'audio']);
});

test("a caption count that differs from the template's box count is refused", async () => {
  await expect(renderDemoMeme({ templateId: 'quip-no-yes', captions: ['a', 'b', 'c'] })).rejects.toThrow(
    'quip-no-yes and 3 boxes',
  );
});
