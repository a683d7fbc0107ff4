import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../src/ApiError.js';
import { ANALYSIS_FIXTURES } from './analysisFixtures.js';
import { LONG_ANALYSIS, LONG_CHAT_REPLY } from './longTextFixture.js';

const SLOW_DELAY_MS = 8000;

export const CHAT_REPLY =
  'A simple routine is usually the best start. Wash with a gentle cleanser morning and evening, ' +
  'follow with an oil-free moisturizer, and wear sunscreen during the day.\n\n' +
  'Add one new product at a time and give it 4 to 6 weeks. Try not to squeeze the bump, because ' +
  'that makes a mark more likely.';

function defineFixture(analysis, overrides) {
  return { analysisText: JSON.stringify(analysis), chatText: CHAT_REPLY, ...overrides };
}

const { mild, moderate, severe, bleeding, mole, lowConfidence, notSkin } = ANALYSIS_FIXTURES;

const FIXTURES = {
  mild: defineFixture(mild),
  moderate: defineFixture(moderate),
  severe: defineFixture(severe),
  bleeding: defineFixture(bleeding),
  mole: defineFixture(mole),
  lowConfidence: defineFixture(lowConfidence),
  longText: defineFixture(LONG_ANALYSIS, { chatText: LONG_CHAT_REPLY }),
  notSkin: defineFixture(notSkin),
  invalidJson: { analysisText: '{"bumpType": "Inflamed pap', chatText: '' },
  serverError: { isProviderError: true },
  slow: defineFixture(mild, { delayMs: SLOW_DELAY_MS }),
};

export const FIXTURE_NAMES = Object.keys(FIXTURES);
export const DEFAULT_FIXTURE_NAME = 'mild';

/**
 * Replaces only the model call. Validation, the retry and the safety rules still run.
 *
 * @returns {import('../src/model/createModelClient.js').CallModel}
 */
export function createFakeModel(getFixtureName) {
  return async function callFakeModel({ imageBase64, signal }) {
    const fixture = FIXTURES[getFixtureName()];
    if (fixture.delayMs) await sleep(fixture.delayMs, undefined, { signal });
    if (fixture.isProviderError) {
      throw new ApiError('provider_error', 'The serverError fixture is selected.');
    }
    return {
      text: imageBase64 ? fixture.analysisText : fixture.chatText,
      isRefusal: false,
      isTruncated: false,
      inputTokens: 0,
      outputTokens: 0,
    };
  };
}
