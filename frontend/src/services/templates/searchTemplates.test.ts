import { expect, test } from 'vitest';

import { searchTemplates } from './searchTemplates';

const TEMPLATES = [
  { name: 'Exit ramp', keywords: ['car', 'choice', 'button'] },
  { name: 'Two buttons', keywords: ['hard choice', 'sweating'] },
  { name: 'The handshake', keywords: ['agree'] },
];

test.each([
  ['a blank query keeps the order', ' ', ['Exit ramp', 'Two buttons', 'The handshake']],
  ['a name outranks a keyword', 'Button', ['Two buttons', 'Exit ramp']],
  ['a prefix matches', 'hands', ['The handshake']],
  ['a typo matches', 'handshkae', ['The handshake']],
  ['a stop word adds no hit', 'the car', ['Exit ramp']],
  ['an unknown word finds nothing', 'giraffe', []],
])('%s', (_, query, expectedNames) => {
  expect(searchTemplates(TEMPLATES, query).map((template) => template.name)).toEqual(expectedNames);
});
