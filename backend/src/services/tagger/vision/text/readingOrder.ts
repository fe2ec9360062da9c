import { partition, sortBy } from 'es-toolkit';

import type { LineBox } from './lineBoxes';

/** The largest distance between the centres of two consecutive lines of a paragraph, in line heights. */
const MAX_LINE_PITCH = 1.5;
/** The largest gap between two parts of one line, in line heights. */
const MAX_WORD_GAP = 0.25;

interface Line {
  box: LineBox;
}

interface VerticalExtent {
  top: number;
  bottom: number;
}

/** The centre of `box` on axes that are rotated by `angle`. */
function rotateCenter({ centerX, centerY }: LineBox, angle: number): { x: number; y: number } {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: centerX * cos + centerY * sin, y: centerY * cos - centerX * sin };
}

function areAdjacent(first: LineBox, second: LineBox): boolean {
  const [firstCenter, secondCenter] = [rotateCenter(first, first.angle), rotateCenter(second, first.angle)];
  const lineHeight = (first.height + second.height) / 2;
  const horizontalGap = Math.abs(firstCenter.x - secondCenter.x) - (first.width + second.width) / 2;
  const verticalDistance = Math.abs(firstCenter.y - secondCenter.y);
  return horizontalGap < MAX_WORD_GAP * lineHeight && verticalDistance < MAX_LINE_PITCH * lineHeight;
}

function groupParagraphs<T extends Line>(lines: T[]): T[][] {
  let paragraphs: T[][] = [];
  for (const line of lines) {
    const [adjacent, others] = partition(paragraphs, (paragraph) =>
      paragraph.some(({ box }) => areAdjacent(box, line.box)),
    );
    paragraphs = [...others, [...adjacent.flat(), line]];
  }
  return paragraphs;
}

function areInSameRow(upper: VerticalExtent, lower: VerticalExtent): boolean {
  return upper.bottom - lower.top > Math.min(upper.bottom - upper.top, lower.bottom - lower.top) / 2;
}

/** Orders `groups` in rows from top to bottom, and each row from left to right, on axes rotated by `angle`. */
function sortGroups<T extends Line>(groups: T[][], angle: number): T[][] {
  const extents = groups.map((group) => ({
    group,
    x: Math.min(...group.map(({ box }) => rotateCenter(box, angle).x)),
    top: Math.min(...group.map(({ box }) => rotateCenter(box, angle).y - box.height / 2)),
    bottom: Math.max(...group.map(({ box }) => rotateCenter(box, angle).y + box.height / 2)),
  }));
  const rows: (typeof extents)[] = [];
  for (const extent of sortBy(extents, ['top'])) {
    const row = rows.at(-1);
    if (row?.[0] && areInSameRow(row[0], extent)) row.push(extent);
    else rows.push([extent]);
  }
  return rows.flatMap((row) => sortBy(row, ['x'])).map(({ group }) => group);
}

/** Keeps each paragraph together, so that captions side by side are not interleaved. */
export function sortInReadingOrder<T extends Line>(lines: T[]): T[] {
  return sortGroups(groupParagraphs(lines), 0).flatMap((paragraph) => {
    const singleLines = paragraph.map((line) => [line]);
    return sortGroups(singleLines, paragraph[0]?.box.angle ?? 0).flat();
  });
}
