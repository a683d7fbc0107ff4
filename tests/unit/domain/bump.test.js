import { normalizeLabel } from '../../../domain/bump';

test.each([
  ['  Left \n cheek ', 'Left cheek'],
  [' \t', null],
  [null, null],
  [undefined, null],
])('normalizeLabel turns %j into %j', (label, expected) => {
  expect(normalizeLabel(label)).toBe(expected);
});
