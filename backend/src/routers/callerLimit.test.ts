import { expect, test } from 'vitest';

import { enforceCallerLimit } from './callerLimit';

test('a caller is refused after 3,000 requests in a minute, and other callers are not', async () => {
  for (let count = 0; count < 3000; count++) await enforceCallerLimit('busy-caller');

  await expect(enforceCallerLimit('busy-caller')).rejects.toMatchObject({ code: 'resource-exhausted' });
  await expect(enforceCallerLimit('other-caller')).resolves.toBeUndefined();
});
