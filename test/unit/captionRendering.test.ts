import { hasText } from '@quipstash/core/captions/captionText';
import { getCanvasSize } from '@quipstash/core/captions/geometry';
import { FONT_IDS, MAX_CAPTION_LENGTH } from '@quipstash/core/models/draft';
import { truncateText } from '@quipstash/core/models/fields';
import { ClipOp, Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';

import { exportImage } from '@/features/maker/rendering/exportImage';
import { renderCaption } from '@/features/maker/rendering/renderCaption';

import { createLayer, findColor } from '../support/captionFixtures';
import { loadFontSet } from '../support/nodeSkia';

vi.mock('@shopify/react-native-skia', async () => (await import('../support/nodeSkia')).loadHeadlessSkia());

const SQUARE = { width: 720, height: 720 };
const SENTENCE = 'This meeting could have been an email. ';
const fontSet = loadFontSet(Skia);

function renderLayer(fields, pictureSize = SQUARE) {
  return renderCaption(createLayer(fields), getCanvasSize(pictureSize), fontSet);
}

function exportOverlay(fields, pictureSize = SQUARE) {
  return Buffer.from(exportImage(null, pictureSize, [renderLayer(fields, pictureSize)]).bytes);
}

function createBase(size, format) {
  return sharp({ create: { ...size, channels: 3, background: '#336699' } })
    .toFormat(format)
    .toBuffer();
}

/** Draws the caption on a surface that is larger than the canvas, and looks at the margin. */
function hasInkOutside({ frame, picture }, { width, height }) {
  const margin = 30;
  const surface = Skia.Surface.Make(width + 2 * margin, Math.ceil(height) + 2 * margin);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.clipRect(Skia.XYWHRect(margin, margin, width, Math.ceil(height)), ClipOp.Difference, false);
  canvas.translate(margin + frame.x, margin + frame.y);
  canvas.drawPicture(picture);
  const snapshot = surface.makeImageSnapshot();
  const hasInk = snapshot.readPixels().some((value, index) => index % 4 === 3 && value > 127);
  snapshot.dispose();
  surface.dispose();
  return hasInk;
}

describe('layout', () => {
  const characters = [...'abcdefghijklmnopqrstuvwxyzAFJQTWY019!?.,-()@éÅÇÖßẨệЖЙдщΩάπ😂👍', '👨‍👩‍👧', '❤️'];
  const word = fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 12 });
  const text = fc.oneof(
    word,
    fc.array(word, { maxLength: 8 }).map((words) => words.join(' ')),
    fc.array(word, { maxLength: 80, size: 'max' }).map((words) => words.join(' ')),
    fc.array(word, { maxLength: 30, size: 'max' }).map((words) => words.join('\n')),
    fc.array(word, { maxLength: 30, size: 'max' }).map((words) => words.join('')),
    // Node has no system fonts, and would stack a whole missing-glyph box on a letter for each mark.
    fc
      .string({ unit: 'grapheme', maxLength: 60, size: 'max' })
      .map((value) => value.normalize('NFD').replace(/\p{M}/gu, '')),
  );
  const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const layer = fc
    .record({
      text: text.map((value) => truncateText(value, MAX_CAPTION_LENGTH)),
      font: fc.constantFrom(...FONT_IDS),
      size: fc.integer({ min: 12, max: 120 }),
      isSizeFixed: fc.boolean(),
      x: fraction,
      y: fraction,
      w: fraction,
      h: fraction,
    })
    .filter(hasText);
  const side = fc.integer({ min: 100, max: 3000 });

  test('any text in any box on any picture is inside it at 12 pt or more, or is flagged', () => {
    const property = fc.property(layer, fc.record({ width: side, height: side }), (fields, pictureSize) => {
      const canvas = getCanvasSize(pictureSize);

      const caption = renderLayer(fields, pictureSize);

      expect(caption.fontSize).toBeGreaterThanOrEqual(12);
      expect(caption.fontSize).toBeLessThanOrEqual(fields.size);
      if (caption.isOverflowing) expect(caption.fontSize).toBe(12);
      else expect(hasInkOutside(caption, canvas)).toBe(false);
    });

    fc.assert(property, { seed: 11, numRuns: 1000 });
  });

  test('short text keeps its size', () => {
    expect(renderLayer({ text: 'Nope', size: 30 }).fontSize).toBe(30);
  });

  test('longer text shrinks until it fits its box', () => {
    const { fontSize, frame } = renderLayer({ text: SENTENCE.repeat(2), size: 40, w: 0.5, h: 0.5 });

    expect(fontSize).toBeLessThan(40);
    expect(fontSize).toBeGreaterThan(12);
    expect(Math.max(frame.width, frame.height)).toBeLessThanOrEqual(180);
  });

  test('a word shrinks instead of splitting across lines', () => {
    const { fontSize, frame } = renderLayer({ text: 'Procrastination', size: 60, w: 0.4, h: 1 });

    expect(frame.height).toBeLessThan(2 * fontSize);
  });

  test('text that exceeds its box at 12 pt enlarges the box', () => {
    const caption = renderLayer({ text: SENTENCE.repeat(4), w: 0.2, h: 0.1 });

    expect(caption).toMatchObject({ fontSize: 12, isOverflowing: false });
    expect(caption.frame.height).toBeGreaterThan(36);
  });

  test('a fixed size enlarges the box', () => {
    expect(renderLayer({ text: 'So big', size: 80, isSizeFixed: true, w: 0.1, h: 0.1 }).fontSize).toBe(80);
  });

  test('text that is taller than the picture at 12 pt is flagged', () => {
    const caption = renderLayer({ text: SENTENCE.repeat(12) }, { width: 1000, height: 150 });

    expect(caption).toMatchObject({ fontSize: 12, isOverflowing: true });
  });
});

describe('glyphs', () => {
  const MISSING_GLYPH = '\u{10FFFD}';

  test.each(FONT_IDS)('font %s draws accents, Cyrillic and Greek', (font) => {
    const overlays = [...'éệЖяΩλ', MISSING_GLYPH].map((text) =>
      exportOverlay({ text, font }).toString('base64'),
    );

    expect(new Set(overlays).size).toBe(overlays.length);
  });

  test('an emoji keeps its own colors', async () => {
    expect((await findColor(exportOverlay({ text: '🟥' }), '#F44336')).pixelCount).toBeGreaterThan(1000);
  });

  test('pasted text with decomposed accents, tabs and CRLF is drawn like clean text', () => {
    const pasted = exportOverlay({ text: '\ufeff Cafe\u0301\t\0au\u00a0lait \r\nplease\r\n' });

    expect(pasted.equals(exportOverlay({ text: 'Café au lait\nplease' }))).toBe(true);
  });
});

describe('export', () => {
  test.each([
    [
      { width: 300, height: 200 },
      { width: 300, height: 200 },
    ],
    [
      { width: 3000, height: 4000 },
      { width: 1536, height: 2048 },
    ],
  ])('a source of %o is exported at %o', async (sourceSize, expectedSize) => {
    const { bytes } = exportImage(await createBase(sourceSize, 'jpeg'), sourceSize, []);

    expect(await sharp(bytes).metadata()).toMatchObject(expectedSize);
  });

  test.each(['jpeg', 'png'])('a %s keeps its format', async (format) => {
    const { bytes, mime } = exportImage(await createBase(SQUARE, format), SQUARE, []);

    expect([(await sharp(bytes).metadata()).format, mime]).toEqual([format, `image/${format}`]);
  });

  test('a caption covers the same area at any resolution', async () => {
    const fields = { text: SENTENCE, fill: '#EF4444', x: 0.3, y: 0.7, w: 0.5, h: 0.4 };

    const small = await findColor(exportOverlay(fields, { width: 400, height: 400 }), '#EF4444');
    const large = await findColor(exportOverlay(fields, { width: 1600, height: 1600 }), '#EF4444');

    for (const edge of ['left', 'top', 'right', 'bottom']) expect(small[edge]).toBeCloseTo(large[edge], 2);
  });

  test('an undecodable base is refused', () => {
    expect(() => exportImage(new Uint8Array(100), SQUARE, [])).toThrow("This picture can't be opened");
  });
});
