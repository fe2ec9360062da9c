import type { Frame } from '../frames';
import { detectLines } from './detectLines';
import { insertSpaces } from './insertSpaces';
import type { LineBox } from './lineBoxes';
import { isNoise, isSiteCredit, isWatermark } from './lineFilters';
import { sortInReadingOrder } from './readingOrder';
import { recognizeLine } from './recognizeLine';
import { measureOverlap } from './textOverlap';

/** Bounds the time that a page of small print takes. */
const MAX_LINES_PER_FRAME = 200;
const MIN_REPEAT_OVERLAP = 0.8;

async function readFrameLines(frame: Frame): Promise<string[]> {
  const lines: { box: LineBox; text: string }[] = [];
  for (const box of (await detectLines(frame)).slice(0, MAX_LINES_PER_FRAME)) {
    const { characters, confidence } = await recognizeLine(frame, box);
    const text = insertSpaces(characters);
    if (isNoise(text, confidence) || isWatermark(text) || isSiteCredit(text, box.centerY / frame.height))
      continue;
    lines.push({ box, text });
  }
  return sortInReadingOrder(lines).map(({ text }) => text);
}

/** Keeps one reading of a line that several frames show: the longest, since a caption may appear word by word. */
export function mergeFrameLines(linesByFrame: string[][]): string[] {
  const mergedLines: string[] = [];
  for (const lines of linesByFrame) {
    const earlierLines = [...mergedLines];
    for (const line of lines.filter((text) => !earlierLines.includes(text))) {
      const index = earlierLines.findIndex(
        (earlier) =>
          Math.max(measureOverlap(line, earlier), measureOverlap(earlier, line)) >= MIN_REPEAT_OVERLAP,
      );
      const earlierLine = earlierLines[index];
      // An earlier line that this frame still shows is a different line, however similar.
      if (earlierLine === undefined || lines.includes(earlierLine)) mergedLines.push(line);
      else if (line.length > earlierLine.length) mergedLines[index] = line;
    }
  }
  return mergedLines;
}

/** The lines of text in `frames`, in order of appearance and then in reading order. */
export async function readText(frames: Frame[]): Promise<string> {
  const linesByFrame: string[][] = [];
  for (const frame of frames) linesByFrame.push(await readFrameLines(frame));
  return mergeFrameLines(linesByFrame).join('\n');
}
