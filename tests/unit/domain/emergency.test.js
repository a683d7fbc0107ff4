import * as fc from 'fast-check';
import { isEmergencyMessage } from '../../../domain/emergency';
import { EMERGENCY_MESSAGES, ORDINARY_MESSAGES } from '../../fixtures/chatMessages';

test.each(EMERGENCY_MESSAGES)('reports an emergency for %j', (text) => {
  expect(isEmergencyMessage(text)).toBe(true);
});

test.each(ORDINARY_MESSAGES)('reports no emergency for %j', (text) => {
  expect(isEmergencyMessage(text)).toBe(false);
});

test('case, spacing and the form of the apostrophe do not change the result', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...EMERGENCY_MESSAGES, ...ORDINARY_MESSAGES),
      fc.constantFrom('  ', '\n', '\u00a0', '\t'),
      fc.constantFrom('', "'", '’', '‘', '`'),
      (text, space, apostrophe) => {
        const variant = text.toUpperCase().replaceAll(' ', space).replace(/['’]/g, apostrophe);
        expect(isEmergencyMessage(variant)).toBe(isEmergencyMessage(text));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('an ordinary sentence before or after an emergency does not hide it', () => {
  const hiddenMessages = ORDINARY_MESSAGES.flatMap((ordinary) =>
    EMERGENCY_MESSAGES.flatMap((emergency) => [
      `${ordinary}. ${emergency}`,
      `${emergency}. ${ordinary}`,
    ]),
  ).filter((text) => !isEmergencyMessage(text));

  expect(hiddenMessages).toEqual([]);
});
