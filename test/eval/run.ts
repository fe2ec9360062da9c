// Usage: npm run eval -- SET_DIRECTORY RESULT.json
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { evaluateLibrary } from './evaluateLibrary';
import { evaluateLinks } from './evaluateLinks';

const [setDirectory, resultPath] = process.argv
  .slice(2)
  .map((path) => resolve(process.env.INIT_CWD ?? '.', path));
if (!setDirectory || !resultPath || !existsSync(setDirectory)) {
  console.error('Usage: npm run eval -- SET_DIRECTORY RESULT.json, where SET_DIRECTORY exists');
  process.exit(2);
}

const result = {
  ...(existsSync(join(setDirectory, 'media')) && (await evaluateLibrary(setDirectory))),
  ...(existsSync(join(setDirectory, 'index.jsonl')) && { links: await evaluateLinks(setDirectory) }),
};
await writeFile(resultPath, JSON.stringify(result, null, 1));
// The Admin SDK keeps its connections open.
process.exit();
