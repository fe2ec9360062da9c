import sharp from 'sharp';
import { expect, test } from 'vitest';

import { renderPicture } from '../../backend/src/services/templates/renderPicture';
import { createPlainImage } from '../support/templateDirectory';

test('a small SVG is rasterized at 1200 pixels', async () => {
  const source = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30"/>');

  expect(await renderPicture(source)).toMatchObject({ width: 1200, height: 900, image: { format: 'png' } });
});

test('a large photograph is reduced to 2048 pixels', async () => {
  const source = await createPlainImage({ width: 4096, height: 1024 }).jpeg().toBuffer();

  expect(await renderPicture(source)).toMatchObject({ width: 2048, height: 512, image: { format: 'jpeg' } });
});

test('the EXIF orientation is applied', async () => {
  const source = await createPlainImage({ width: 60, height: 40 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await renderPicture(source)).toMatchObject({ width: 40, height: 60 });
});

test('camera metadata is removed', async () => {
  const source = await createPlainImage()
    .withExif({ IFD0: { Make: 'Camera' } })
    .jpeg()
    .toBuffer();

  const { image } = await renderPicture(source);

  expect((await sharp(image.bytes).metadata()).exif).toBeUndefined();
});

test('transparent pixels become white', async () => {
  const source = await createPlainImage({ width: 1, height: 1, background: 'transparent' }).png().toBuffer();

  const { image } = await renderPicture(source);

  expect([...(await sharp(image.bytes).raw().toBuffer())]).toEqual([255, 255, 255]);
});

test('an animation is refused', async () => {
  const frames = await Promise.all(
    ['red', 'blue'].map((background) => createPlainImage({ background }).png().toBuffer()),
  );
  const source = await sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();

  await expect(renderPicture(source)).rejects.toThrow('Expected a still image, received 2 frames');
});

test('a truncated picture is refused', async () => {
  const source = await createPlainImage({ width: 600, height: 600 }).jpeg().toBuffer();

  await expect(renderPicture(source.subarray(0, source.length / 2))).rejects.toThrow(/premature end/i);
});
