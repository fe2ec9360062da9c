import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

const KOTLIN_LOGIC_DIRECTORY =
  'frontend/modules/meme-keyboard/android/src/main/java/app/quipstash/keyboard/logic';
const SWIFT_LOGIC_DIRECTORY = 'frontend/targets/keyboard/Logic';
/** The version that React Native's Gradle build uses. */
const KOTLIN_VERSION = '2.1';

export interface Toolchain {
  commands: string[];
  /** Lints and parses every file of the language, including those that import a phone's SDK. Returns their count. */
  checkSources(): Promise<number>;
  /** Compiles the keyboard's logic with the vector runner, and runs it with `runnerArguments`. */
  runVectors(buildDirectory: string, runnerArguments: string[]): Promise<void>;
}

export function isCommandMissing(command: string): boolean {
  return spawnSync('which', [command]).status !== 0;
}

/** Asynchronous, because this process serves the runners' downloads. */
async function runCommand(command: string, ...commandArguments: string[]): Promise<void> {
  const [exitCode] = (await once(spawn(command, commandArguments, { stdio: 'inherit' }), 'exit')) as [
    number | null,
  ];
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}`);
}

function listSourceFiles(extension: string): string[] {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', `*.${extension}`];
  return execFileSync('git', gitArguments, { encoding: 'utf8' }).trim().split('\n');
}

const kotlin: Toolchain = {
  commands: ['kotlinc', 'java', 'ktlint'],
  async checkSources() {
    const paths = listSourceFiles('kt');
    await runCommand('ktlint', ...paths);
    return paths.length;
  },
  async runVectors(buildDirectory, runnerArguments) {
    const jarPath = join(buildDirectory, 'runner.jar');
    const options = ['-language-version', KOTLIN_VERSION, '-api-version', KOTLIN_VERSION, '-include-runtime'];
    await runCommand('kotlinc', KOTLIN_LOGIC_DIRECTORY, 'test/native/kotlin', ...options, '-d', jarPath);
    await runCommand('java', '-jar', jarPath, ...runnerArguments);
  },
};

const swift: Toolchain = {
  commands: ['swift', 'swiftc'],
  async checkSources() {
    const paths = listSourceFiles('swift');
    await runCommand('swift', 'format', 'lint', '--strict', ...paths);
    await runCommand('swiftc', '-frontend', '-parse', ...paths);
    return paths.length;
  },
  async runVectors(buildDirectory, runnerArguments) {
    // A package cannot refer to sources outside its directory.
    const packageDirectory = join(buildDirectory, 'package');
    cpSync('test/native/swift', packageDirectory, { recursive: true });
    cpSync(SWIFT_LOGIC_DIRECTORY, join(packageDirectory, 'Sources'), { recursive: true });
    await runCommand('swift', 'run', '--package-path', packageDirectory, 'VectorRunner', ...runnerArguments);
  },
};

export const TOOLCHAINS: Record<string, Toolchain> = { kotlin, swift };
