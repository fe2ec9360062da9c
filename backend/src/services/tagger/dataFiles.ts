import { readFileSync } from 'node:fs';

/** `bundleFunctions` copies the directory beside the bundle, so the URL also holds when deployed. */
export function getDataUrl(fileName: string): URL {
  return new URL(`data/${fileName}`, import.meta.url);
}

/** Parses rows of columns separated by "|", where each column is a comma-separated list. "#" starts a comment line. */
export function readTable(url: URL): string[][][] {
  const splitList = (column: string) =>
    column
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean);
  return readFileSync(url, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.split('|').map(splitList));
}
