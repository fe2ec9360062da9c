import { readFile } from 'node:fs/promises';

export async function readJsonLines<Row>(path: string): Promise<Row[]> {
  const lines = (await readFile(path, 'utf8')).split('\n').filter((line) => line.trim() !== '');
  return lines.map((line) => JSON.parse(line.trim()) as Row);
}
