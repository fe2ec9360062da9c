import { RefusalError } from '@quipstash/core/errors';
import { TOO_LARGE_MESSAGE } from '@quipstash/core/models/importJob';
import { execa, ExecaError } from 'execa';

import { throwDamagedRefusal } from './mediaRefusals';

const TIMEOUT_MS = 400_000;

/** Restricts an input to a local file of an expected format, so that a playlist cannot name other files or URLs. */
export function getInputArguments(path: string): string[] {
  return [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    'mov,matroska,mpegts,aac,gif,apng,png_pipe',
    '-i',
    path,
  ];
}

/** `{ map: '0:0', crf: 23 }` becomes `['-map', '0:0', '-crf', '23']`. */
export function toArguments(options: Record<string, string | number>): string[] {
  return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

export async function runFfmpeg(args: string[], timeoutMs = TIMEOUT_MS): Promise<void> {
  await execa('ffmpeg', ['-nostdin', '-loglevel', 'error', '-y', ...args], { timeout: timeoutMs });
}

/**
 * The rejection handler for ffmpeg or ffprobe reading a user's file. A process that could not start or was
 * killed has no `exitCode`; that is not the file's fault, so its error is rethrown and the task is retried.
 */
export function throwFfmpegRefusal(error: unknown): never {
  if (error instanceof ExecaError && error.timedOut)
    throw new RefusalError('invalid-argument', TOO_LARGE_MESSAGE, 'This file takes too long to convert.');
  if (error instanceof ExecaError && error.exitCode !== undefined) throwDamagedRefusal(error);
  throw error;
}
