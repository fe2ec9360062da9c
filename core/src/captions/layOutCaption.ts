import { MIN_FONT_SIZE, type Layer } from '../models/draft';
import { clampFrame, type Frame, type Size } from './geometry';

export interface WrappedText extends Size {
  /** True when an unbreakable word is wider than the line and had to be split. */
  splitsWord: boolean;
}

/** Measures one text wrapped to `maxWidth`. Sizes are in points and include the outline. */
export type TextWrapper = (fontSize: number, maxWidth: number) => WrappedText;

export interface CaptionLayout {
  fontSize: number;
  /** The `maxWidth` that gives the final line breaks. */
  wrapWidth: number;
  /** Encloses the text. It lies inside the canvas unless `isOverflowing`. */
  frame: Frame;
  /** True when the text is taller than the whole canvas even at `MIN_FONT_SIZE`. */
  isOverflowing: boolean;
}

/** Binary search for the lowest integer from `low` to `high` that is accepted; `high` if none is. */
function findLowest(low: number, high: number, isAccepted: (value: number) => boolean): number {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isAccepted(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/** The layer's box in points. */
export function getBoxFrame({ x, y, w, h }: Layer, canvas: Size): Frame {
  const { width, height } = canvas;
  return { x: x * width, y: y * height, width: w * width, height: h * height };
}

/** Enlarges `box` by `amount` points in width and in height, up to the size of `canvas`. */
function growBox(box: Size, amount: number, canvas: Size): Size {
  return {
    width: Math.min(box.width + amount, canvas.width),
    height: Math.min(box.height + amount, canvas.height),
  };
}

/**
 * The text shrinks until it fits the layer's box, or the canvas when its size is fixed. If it is still larger
 * than the box, the box grows as far as necessary.
 */
export function layOutCaption(layer: Layer, canvas: Size, wrapText: TextWrapper): CaptionLayout {
  const box = getBoxFrame(layer, canvas);

  function fitsInside(bounds: Size, fontSize: number): boolean {
    const { width, height, splitsWord } = wrapText(fontSize, bounds.width);
    return width <= bounds.width && height <= bounds.height && !splitsWord;
  }

  const maxFontSize = Math.floor(layer.size);
  const sizeReduction = findLowest(0, maxFontSize - MIN_FONT_SIZE, (reduction) =>
    fitsInside(layer.isSizeFixed ? canvas : box, maxFontSize - reduction),
  );
  const fontSize = maxFontSize - sizeReduction;

  const boxGrowth = findLowest(0, Math.ceil(Math.max(canvas.width, canvas.height)), (amount) =>
    fitsInside(growBox(box, amount, canvas), fontSize),
  );
  const maxWidth = growBox(box, boxGrowth, canvas).width;

  // The narrowest width that needs no extra line balances the lines, so that no word is left alone on the last.
  const maxHeight = wrapText(fontSize, maxWidth).height;
  const balancedWidth = findLowest(1, Math.ceil(maxWidth), (width) =>
    fitsInside({ width, height: maxHeight }, fontSize),
  );
  const wrapWidth = Math.min(balancedWidth, maxWidth);

  const { width, height } = wrapText(fontSize, wrapWidth);
  return {
    fontSize,
    wrapWidth,
    frame: clampFrame({ x: box.x, y: box.y, width, height }, canvas),
    isOverflowing: height > canvas.height,
  };
}
