import type { Template } from '@quipstash/core/models/template';
import { matchQuery } from '@quipstash/core/search/matchQuery';
import { STOP_WORDS } from '@quipstash/core/search/stopWords';
import { getStem, tokenizeText } from '@quipstash/core/search/tokenize';
import { orderBy, sumBy, uniq } from 'es-toolkit';

const KEYWORD_WEIGHT = 1;
const NAME_WEIGHT = 2;

function getTermWeights({ name, keywords }: Template): Map<string, number> {
  const weighTerms = (text: string, weight: number) =>
    tokenizeText(text).flatMap((word) => [[word, weight] as const, [getStem(word), weight] as const]);
  return new Map([...weighTerms(keywords.join(' '), KEYWORD_WEIGHT), ...weighTerms(name, NAME_WEIGHT)]);
}

/** Matches words as the Library's search does. Best first; a blank query keeps every template. */
export function searchTemplates(templates: Template[], query: string): Template[] {
  if (query.trim() === '') return templates;
  const entries = templates.map((template) => ({ template, weightsByTerm: getTermWeights(template) }));
  const terms = uniq(entries.flatMap((entry) => [...entry.weightsByTerm.keys()])).sort();
  const wordMatches = matchQuery({ terms, stopWords: STOP_WORDS }, query);
  const contentWordMatches = wordMatches.filter((match) => !match.isStopWord);
  const scoredMatches = contentWordMatches.length > 0 ? contentWordMatches : wordMatches;

  const hits = entries
    .map(({ template, weightsByTerm }) => ({
      template,
      score: sumBy(scoredMatches, ({ termMatches }) =>
        Math.max(
          0,
          ...termMatches.map(
            ({ termIndex, factor }) => factor * (weightsByTerm.get(terms[termIndex] ?? '') ?? 0),
          ),
        ),
      ),
    }))
    .filter((hit) => hit.score > 0);
  return orderBy(hits, ['score'], ['desc']).map((hit) => hit.template);
}
