import {
  convertToCapitals,
  isRightToLeft,
  listUnbreakableWords,
  normalizeCaption,
} from '@quipstash/core/captions/captionText';
import type { Size } from '@quipstash/core/captions/geometry';
import { layOutCaption, type CaptionLayout, type TextWrapper } from '@quipstash/core/captions/layOutCaption';
import type { Layer } from '@quipstash/core/models/draft';
import {
  PaintStyle,
  Skia,
  StrokeJoin,
  TextAlign,
  TextDirection,
  type SkPaint,
  type SkParagraph,
  type SkPicture,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { CAPTION_FONTS, type CaptionFont } from './captionFonts';

/** Text is shaped once at this size and then scaled, so trying another size costs only a line wrap. */
const SHAPING_FONT_SIZE = 100;
// These lengths are relative to `SHAPING_FONT_SIZE`.
const STROKE_WIDTH = 15;
/** Room around the lines for the outline, accents and swashes. */
const HORIZONTAL_PADDING = 32;
const VERTICAL_PADDING = 24;
const TALL_ACCENT_PADDING = 54;
const UNBOUNDED_LINE_WIDTH = 100_000;

/** Letters whose marks are stacked or reach far beyond the line, as in Vietnamese and Latvian. */
const TALL_ACCENT = /[ÅŮĢģĤĥĶķĻļŅņŖŗȘșȚț\u01cd-\u01dc\u1ea0-\u1ef9]|[\u0300-\u036f]/;
const GREEK_RUN = /([\u0370-\u03ff\u1f00-\u1fff]+)/;

export interface FontSet {
  provider: SkTypefaceFontProvider;
  /** Tried after the caption's font and before the system's fonts. */
  fallbackFamilies: string[];
}

export interface RenderedCaption extends CaptionLayout {
  /** A vector drawing in points, centered on the origin. The preview and the export replay the same one. */
  picture: SkPicture;
}

function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

function createStrokePaint(color: string): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

function buildParagraph(text: string, font: CaptionFont, paint: SkPaint, fontSet: FontSet): SkParagraph {
  const textDirection = isRightToLeft(text) ? TextDirection.RTL : TextDirection.LTR;
  const builder = Skia.ParagraphBuilder.Make(
    { textAlign: TextAlign.Center, textDirection },
    fontSet.provider,
  );
  for (const run of text.split(GREEK_RUN)) {
    // A font without Greek may still have math symbols such as π, which would not match the rest of the word.
    const ownFamilies = GREEK_RUN.test(run) && !font.hasGreek ? [] : font.families;
    const textStyle = {
      fontFamilies: [...ownFamilies, ...fontSet.fallbackFamilies],
      fontSize: SHAPING_FONT_SIZE,
      heightMultiplier: font.lineHeight,
      halfLeading: true,
    };
    builder.pushStyle(textStyle, paint).addText(run).pop();
  }
  return builder.build();
}

function measureLongestWord(text: string, font: CaptionFont, fontSet: FontSet): number {
  const paragraph = buildParagraph(listUnbreakableWords(text).join('\n'), font, Skia.Paint(), fontSet);
  paragraph.layout(UNBOUNDED_LINE_WIDTH);
  const width = paragraph.getLongestLine();
  paragraph.dispose();
  return width;
}

function getLineWidth(fontSize: number, maxWidth: number): number {
  return Math.max(1, Math.floor((maxWidth * SHAPING_FONT_SIZE) / fontSize) - 2 * HORIZONTAL_PADDING);
}

function createTextWrapper(paragraph: SkParagraph, text: string, longestWordWidth: number): TextWrapper {
  const verticalPadding = TALL_ACCENT.test(text) ? TALL_ACCENT_PADDING : VERTICAL_PADDING;
  return (fontSize, maxWidth) => {
    const scale = fontSize / SHAPING_FONT_SIZE;
    const lineWidth = getLineWidth(fontSize, maxWidth);
    paragraph.layout(lineWidth);
    return {
      // Skia lets a line exceed its width by a fraction.
      width: (Math.floor(paragraph.getLongestLine()) + 2 * HORIZONTAL_PADDING) * scale,
      height: (paragraph.getHeight() + 2 * verticalPadding) * scale,
      splitsWord: longestWordWidth > lineWidth,
    };
  };
}

function recordParagraphs(
  paragraphs: SkParagraph[],
  { fontSize, wrapWidth, frame }: CaptionLayout,
): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(
    Skia.XYWHRect(-frame.width / 2, -frame.height / 2, frame.width, frame.height),
  );
  canvas.scale(fontSize / SHAPING_FONT_SIZE, fontSize / SHAPING_FONT_SIZE);
  const lineWidth = getLineWidth(fontSize, wrapWidth);
  for (const paragraph of paragraphs) {
    paragraph.layout(lineWidth);
    paragraph.paint(canvas, -lineWidth / 2, -paragraph.getHeight() / 2);
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** `layer` must have text. */
export function renderCaption(layer: Layer, canvas: Size, fontSet: FontSet): RenderedCaption {
  const font = CAPTION_FONTS[layer.font];
  const text = normalizeCaption(font.isUppercase ? convertToCapitals(layer.text) : layer.text);
  const fill = buildParagraph(text, font, createFillPaint(layer.fill), fontSet);
  const outline = layer.stroke ? buildParagraph(text, font, createStrokePaint(layer.stroke), fontSet) : null;
  const layout = layOutCaption(
    layer,
    canvas,
    createTextWrapper(fill, text, measureLongestWord(text, font, fontSet)),
  );
  // The fill is drawn last, so the outline does not narrow the letters.
  const picture = recordParagraphs(outline ? [outline, fill] : [fill], layout);
  fill.dispose();
  outline?.dispose();
  return { ...layout, picture };
}
