import { resolve } from 'node:path';

import { addTemplates, type TemplateMediaStore } from '../src/services/templates/addTemplates';
import { TemplateInputError } from '../src/services/templates/templateInputError';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** The absolute path of the one DIRECTORY argument of the npm script `scriptName`. */
export function readDirectoryArgument(scriptName: string): string {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || directory.startsWith('-') || extraArguments.length > 0) {
    exitWithError(
      `Usage: npm run ${scriptName} -- DIRECTORY\nDIRECTORY holds templates.json and its pictures.`,
    );
  }
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  return resolve(process.env.INIT_CWD ?? '.', directory);
}

export async function runAddTemplates(mediaStore: TemplateMediaStore, directory: string): Promise<void> {
  try {
    const { addedIds, updatedIds, unchangedCount } = await addTemplates(mediaStore, directory);
    for (const id of updatedIds) console.log(`Updated ${id}`);
    console.log(`${addedIds.length} added, ${updatedIds.length} updated, ${unchangedCount} unchanged`);
  } catch (error) {
    if (!(error instanceof TemplateInputError)) throw error;
    exitWithError(`${error.message}\nThe catalogue was not changed.`);
  }
}
