// Usage: tsx backend/scripts/hashFormats.ts DIRECTORY, where DIRECTORY holds templates.json and its pictures.
// Hashes each template whose ID is in descriptions.json. Every other described format keeps its hash.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import descriptionsById from '../src/services/tagger/vision/formats/descriptions.json' with { type: 'json' };
import { hashFormat } from '../src/services/tagger/vision/formats/formatHashes';
import previousHashesById from '../src/services/tagger/vision/formats/hashes.generated.json' with { type: 'json' };
import { decodeStill } from '../src/services/tagger/vision/frames';
import { readManifest } from '../src/services/templates/manifest';

const OUTPUT_PATH = join(import.meta.dirname, '../src/services/tagger/vision/formats/hashes.generated.json');

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Usage: hashFormats.ts DIRECTORY');

const templates = await readManifest(directory);
const previousHashes = new Map(Object.entries<string>(previousHashesById));
const hashesById: Record<string, string> = {};
for (const id of Object.keys(descriptionsById)) {
  const fileName = templates.find((template) => template.id === id)?.file;
  const hash = fileName
    ? await hashFormat(await decodeStill(join(directory, fileName)))
    : previousHashes.get(id);
  if (!hash) throw new Error(`${directory} has no usable picture for the format "${id}"`);
  hashesById[id] = hash;
}
await writeFile(OUTPUT_PATH, `${JSON.stringify(hashesById, null, 2)}\n`);
console.log(`Wrote ${Object.keys(hashesById).length} format hashes to ${OUTPUT_PATH}`);
