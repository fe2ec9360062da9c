import { findProgram } from '../../dev/node/prerequisites';
import { HOST } from '../../dev/shared/addresses';

export function getChromiumOptions() {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      findProgram('chromium', 'Install Chromium, or set CHROMIUM_PATH to its executable.'),
    // No host name resolves, so the browser can reach only the loopback servers of the test run.
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      '--disable-quic',
      '--enable-unsafe-swiftshader',
    ],
  };
}
