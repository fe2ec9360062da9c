import { execa } from 'execa';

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

export async function runFfmpeg(args: string[], timeoutMs = TIMEOUT_MS): Promise<void> {
  await execa('ffmpeg', ['-nostdin', '-loglevel', 'error', '-y', ...args], { timeout: timeoutMs });
}
