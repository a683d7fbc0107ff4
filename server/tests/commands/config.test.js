import { expect, test } from 'vitest';
import { parseProductionConfig } from '../../src/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/dapple',
  MODEL_BASE_URL: 'https://model.example.com/v1',
  MODEL_API_KEY: 'key',
  MODEL_NAME: 'model',
  USAGE_HASH_SECRET: '0123456789abcdef',
  TRUST_PROXY: '0',
};

test('optional settings have their documented defaults', () => {
  expect({ ...parseProductionConfig(REQUIRED_SETTINGS) }).toMatchObject({
    HOST: '0.0.0.0',
    PORT: 3000,
    MODEL_TIMEOUT_MS: 27_000,
    USER_DAILY_LIMIT: 300,
    IP_DAILY_LIMIT: 2000,
    GLOBAL_DAILY_LIMIT: 20_000,
    MAX_CONCURRENT_REQUESTS: 500,
  });
});

test.each([
  ['TRUST_PROXY', 'true'],
  ['USER_DAILY_LIMIT', '-7'],
  ['GLOBAL_DAILY_LIMIT', '20,000'],
  ['MODEL_TIMEOUT_MS', '27s'],
  ['PORT', '70000'],
  ['USAGE_HASH_SECRET', 'short'],
  ['MODEL_BASE_URL', 'model.example.com'],
  ['DATABASE_URL', 'user:password@host'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is rejected by name, without quoting the value', (name, value) => {
  const parseConfig = () => parseProductionConfig({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parseConfig).toThrow(name);
  expect(parseConfig).not.toThrow(value);
});
