// Usage: npm run test:native [-- kotlin|swift]
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { generateVectors, type Vector } from './generateVectors';
import { prepareStorageVectors, startMediaServer } from './storageVectors';
import { isCommandMissing, TOOLCHAINS, type Toolchain } from './toolchains';

/** A runner separates the transcripts of its vectors with an empty line. */
function compareTranscripts(vectors: Vector[], output: string): void {
  const transcripts = output.split('\n\n').map((text) => text.split('\n'));
  assert.equal(transcripts.length, vectors.length);
  for (const [vectorIndex, { name, steps, expectedTranscript }] of vectors.entries()) {
    try {
      assert.deepEqual(transcripts[vectorIndex], expectedTranscript);
    } catch (error) {
      throw new Error(
        `Vector "${name}" differs. Steps: ${JSON.stringify(steps)}\n${(error as Error).message}`,
      );
    }
  }
}

async function testLanguage(language: string, toolchain: Toolchain): Promise<void> {
  const buildDirectory = resolve('test/.cache/native', language);
  const inputPath = join(buildDirectory, 'vectors.json');
  const outputPath = join(buildDirectory, 'transcripts.txt');
  rmSync(buildDirectory, { recursive: true, force: true });
  mkdirSync(buildDirectory, { recursive: true });

  const server = await startMediaServer();
  const { indexTexts, vectors } = generateVectors();
  vectors.push(...prepareStorageVectors(join(buildDirectory, 'storage'), server));
  writeFileSync(inputPath, JSON.stringify({ indexTexts, vectors: vectors.map(({ steps }) => ({ steps })) }));
  await toolchain.runVectors(buildDirectory, [inputPath, outputPath]).finally(() => server.close());
  compareTranscripts(vectors, readFileSync(outputPath, 'utf8'));
  console.log(`${language}: ${vectors.length} vectors passed`);
  console.log(`${language}: ${await toolchain.checkSources()} files linted and parsed`);
}

async function testLanguages(selectedLanguage: string | undefined): Promise<void> {
  const entries = Object.entries(TOOLCHAINS).filter(
    ([language]) => language === (selectedLanguage ?? language),
  );
  if (entries.length === 0)
    throw new Error(`Expected the argument kotlin or swift, but got ${selectedLanguage}`);
  const missingCommands = entries.flatMap(([, toolchain]) => toolchain.commands).filter(isCommandMissing);
  if (missingCommands.length > 0)
    throw new Error(`npm run test:native needs these commands on PATH: ${missingCommands.join(', ')}`);
  for (const [language, toolchain] of entries) await testLanguage(language, toolchain);
}

await testLanguages(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
