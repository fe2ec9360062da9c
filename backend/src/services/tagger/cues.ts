import { getStem, tokenizeText } from '@quipstash/core/search/tokenize';

export interface Token {
  word: string;
  stem: string;
}

/** Phrases that must all occur in a text. The data files join them with "+". */
export type Cue = Token[][];

const NEGATIONS = toTokens('not no never dont isnt wasnt');

export function toTokens(text: string): Token[] {
  return tokenizeText(text).map((word) => ({ word, stem: getStem(word) }));
}

export function parseCue(source: string): Cue {
  return source.split('+').map(toTokens);
}

/** A cue matches its longer inflections only: "meeting" matches "meetings" but not "meet". */
function matchesToken(cueToken: Token, textToken: Token | undefined): boolean {
  if (textToken?.stem !== cueToken.stem) return false;
  return textToken.word === cueToken.word || textToken.word.length > cueToken.word.length;
}

function containsPhrase(tokens: Token[], phrase: Token[]): boolean {
  return tokens.some((_, start) =>
    phrase.every((cueToken, offset) => matchesToken(cueToken, tokens[start + offset])),
  );
}

function matchesCue(tokens: Token[], cue: Cue): boolean {
  return cue.every((phrase) => containsPhrase(tokens, phrase));
}

function isNegated(tokens: Token[], [phrase = []]: Cue): boolean {
  return NEGATIONS.some((negation) => containsPhrase(tokens, [negation, ...phrase]));
}

export function countMatchingCues(tokens: Token[], cues: Cue[]): number {
  return cues.filter((cue) => matchesCue(tokens, cue)).length;
}

/** Like `countMatchingCues`, but "not happy" does not count for "happy". */
export function countAffirmedCues(tokens: Token[], cues: Cue[]): number {
  return cues.filter((cue) => matchesCue(tokens, cue) && !isNegated(tokens, cue)).length;
}
