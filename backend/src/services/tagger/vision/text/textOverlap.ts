import { windowed } from 'es-toolkit';

function listTrigrams(text: string): string[] {
  const characters = text.toLowerCase().match(/[\p{L}\p{N}]/gu) ?? [];
  // The padding gives a text of one or two characters a trigram.
  return windowed([...characters.join('').padEnd(3)], 3).map((trigram) => trigram.join(''));
}

/** The share, from 0 to 1, of the character trigrams of `part` that `whole` contains. Tolerates misread letters. */
export function measureOverlap(part: string, whole: string): number {
  const partTrigrams = listTrigrams(part);
  const wholeTrigrams = new Set(listTrigrams(whole));
  return partTrigrams.filter((trigram) => wholeTrigrams.has(trigram)).length / partTrigrams.length;
}
