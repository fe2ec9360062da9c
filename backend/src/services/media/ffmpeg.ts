import { RefusalError } from '@quipstash/core/errors';
import { TOO_LARGE_MESSAGE } from '@quipstash/core/models/importJob';
import { execa, ExecaError } from 'execa';

import { throwDamagedRefusal } from './mediaRefusals';

const TIMEOUT_MS = 400_000;
const MISSING_COMPONENT_PATTERN = /No such filter|Unknown encoder/;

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
 * The rejection handler for ffmpeg or ffprobe reading a user's file. It rethrows what is not the file's fault:
 * a process that could not start or was killed, which has no `exitCode`, and a build that lacks a component.
 */
export function throwFfmpegRefusal(error: unknown): never {
  if (!(error instanceof ExecaError)) throw error;
  if (error.timedOut)
    throw new RefusalError('invalid-argument', TOO_LARGE_MESSAGE, 'This file takes too long to convert.');
  if (error.exitCode === undefined || MISSING_COMPONENT_PATTERN.test(error.message)) throw error;
  throwDamagedRefusal(error);
}
