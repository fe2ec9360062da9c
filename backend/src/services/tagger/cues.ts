import { getStem, tokenizeText } from '@quipstash/core/search/tokenize';

export interface Token {
  word: string;
  stem: string;
}

/** Phrases that must all occur in a text. The data files join them with "+". */
export type Cue = Token[][];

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

export function countMatchingCues(tokens: Token[], cues: Cue[]): number {
  return cues.filter((cue) => cue.every((phrase) => containsPhrase(tokens, phrase))).length;
}
