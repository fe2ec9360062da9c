import { clamp, minBy, range, sum } from 'es-toolkit';

import type { RecognizedCharacter } from './recognizeLine';
import { getWordCost } from './wordCosts';

/** The recognizer was trained mostly on Chinese: at this probability, a space is already as likely as none. */
const EVEN_ODDS_PROBABILITY = 0.02;
/** The weight of the recognizer's log odds of a space against the cost of the words. */
const SPACE_EVIDENCE_WEIGHT = 2.2;
const MIN_PROBABILITY = 1e-5;
const WORD_CHARACTER = /^[a-z']$/i;
const MISREAD_CAPITAL_I = /(?<=^| )l(?=$| |'(m|d|ll|ve)\b)/g;

type Character = Pick<RecognizedCharacter, 'character' | 'spaceProbability'>;

function computeLogOdds(probability: number): number {
  const bounded = clamp(probability, MIN_PROBABILITY, 1 - MIN_PROBABILITY);
  return Math.log(bounded / (1 - bounded));
}

function getSpaceCost({ spaceProbability }: Character): number {
  return SPACE_EVIDENCE_WEIGHT * (computeLogOdds(EVEN_ODDS_PROBABILITY) - computeLogOdds(spaceProbability));
}

/** The division of a run of letters with the lowest total cost of words and spaces, by dynamic programming. */
function segmentLetters(letters: Character[]): string {
  const text = letters.map(({ character }) => character).join('');
  const spaceCosts = letters.map(getSpaceCost);
  const bestByLength = [{ cost: 0, text: '' }];
  for (const end of range(1, letters.length + 1)) {
    const candidates = bestByLength.map((prefix, start) => ({
      cost: sum([prefix.cost, spaceCosts[start] ?? 0, getWordCost(text.slice(start, end))]),
      text: `${prefix.text} ${text.slice(start, end)}`,
    }));
    bestByLength.push(minBy(candidates, ({ cost }) => cost) ?? { cost: 0, text });
  }
  return bestByLength.at(-1)?.text.trim() ?? text;
}

function hasSpaceBefore(entry: Character, previousText: string): boolean {
  const isInNumber = /\d$/.test(previousText) && /\d/.test(entry.character);
  return entry.spaceProbability > (isInNumber ? 0.5 : EVEN_ODDS_PROBABILITY);
}

/** Caption fonts draw O and 0 alike. A zero between two letters is an O. */
function restoreLetterO(entry: Character, index: number, characters: Character[]): Character {
  const neighbours = `${characters[index - 1]?.character ?? ''}${characters[index + 1]?.character ?? ''}`;
  if (entry.character !== '0' || !/^[a-z]{2}$/i.test(neighbours)) return entry;
  return { ...entry, character: neighbours === neighbours.toUpperCase() ? 'O' : 'o' };
}

/** Joins the `characters` of a line, with the spaces that the recognizer and English word frequencies suggest. */
export function insertSpaces(characters: Character[]): string {
  let text = '';
  let letters: Character[] = [];
  for (const entry of characters.map(restoreLetterO)) {
    const isLetter = WORD_CHARACTER.test(entry.character);
    if (!isLetter) {
      text += segmentLetters(letters);
      letters = [];
    }
    if (letters.length === 0 && hasSpaceBefore(entry, text)) text += ' ';
    if (isLetter) letters.push(entry);
    else text += entry.character;
  }
  return (text + segmentLetters(letters))
    .replace(MISREAD_CAPITAL_I, 'I')
    .replace(/ ([,.:;!?])/g, '$1')
    .replace(/([,:;!?])([a-z]{2})/gi, '$1 $2')
    .trim();
}
