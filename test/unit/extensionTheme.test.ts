import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { PALETTES } from '@/constants/theme';

const [lightCss, darkCss] = readFileSync(
  join(import.meta.dirname, '../../extension/src/theme.css'),
  'utf8',
).split('@media');

test.each([
  ['light', lightCss],
  ['dark', darkCss],
])("the extension's %s colors are the app's", (scheme, css) => {
  const colors = [...css.matchAll(/--(\w+): (#\w+);/g)].map(([, role, color]) => [role, color.toUpperCase()]);

  expect(colors).not.toHaveLength(0);
  expect(PALETTES[scheme]).toMatchObject(Object.fromEntries(colors));
});
