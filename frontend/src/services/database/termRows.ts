import { buildPostingLists, type DocumentTerms } from '@quipstash/core/search/buildPostingLists';
import { getMemeTerms, type SearchableMeme } from '@quipstash/core/search/memeTerms';
import { encodePosting } from '@quipstash/core/search/postings';

import { JSON_VALUES, type SqlExecutor } from './database';

export interface TermChange {
  documentNumber: number;
  previous: SearchableMeme;
  next: SearchableMeme;
}

function subtractTerms(termWeights: Map<string, number>, other: Map<string, number>): [string, number][] {
  return [...termWeights].filter(([term, weight]) => other.get(term) !== weight);
}

/** Rewrites only the posting lists whose postings differ between `previous` and `next`. */
export async function updateTerms(executor: SqlExecutor, changes: TermChange[]): Promise<void> {
  const removals: [term: string, posting: string][] = [];
  const additions: DocumentTerms[] = [];
  for (const { documentNumber, previous, next } of changes) {
    const previousTerms = getMemeTerms(previous);
    const nextTerms = getMemeTerms(next);
    for (const [term, weight] of subtractTerms(previousTerms, nextTerms))
      removals.push([term, encodePosting({ documentNumber, weight })]);
    additions.push({ documentNumber, termWeights: subtractTerms(nextTerms, previousTerms) });
  }

  if (removals.length > 0) {
    // An upsert, unlike UPDATE FROM, runs once per input row, so one term can lose several postings.
    await executor.run(
      `INSERT INTO terms SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE
       SET posting_list = trim(replace(' ' || posting_list || ' ', ' ' || excluded.posting_list || ' ', ' '))`,
      JSON.stringify(removals),
    );
    await executor.run(
      `DELETE FROM terms WHERE term IN ${JSON_VALUES} AND posting_list = ''`,
      JSON.stringify(removals.map(([term]) => term)),
    );
  }
  if (additions.length > 0) await appendPostingLists(executor, buildPostingLists(additions));
}

export function appendPostingLists(executor: SqlExecutor, listsByTerm: Map<string, string>): Promise<void> {
  return executor.run(
    `INSERT INTO terms SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET posting_list = posting_list || ' ' || excluded.posting_list`,
    JSON.stringify([...listsByTerm]),
  );
}

/** Sorted by UTF-16 code unit, which differs from SQLite's collation for emoji. */
export async function listTerms(executor: SqlExecutor): Promise<string[]> {
  const [row] = await executor.getAll<{ terms: string | null }>(
    "SELECT group_concat(term, ' ') AS terms FROM terms",
  );
  return row?.terms?.split(' ').sort() ?? [];
}

export async function getPostingLists(executor: SqlExecutor, terms: string[]): Promise<Map<string, string>> {
  const rows = await executor.getAll<{ term: string; posting_list: string }>(
    `SELECT term, posting_list FROM terms WHERE term IN ${JSON_VALUES}`,
    JSON.stringify(terms),
  );
  return new Map(rows.map((row) => [row.term, row.posting_list]));
}
