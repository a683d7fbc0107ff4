import { existsSync } from 'node:fs';
import { cleanEnv, EnvError, makeValidator, str } from 'envalid';
import { SetupError } from './commandLine.js';

const ENV_FILE = new URL('../.env', import.meta.url);
const MAX_INT32 = 2 ** 31 - 1;

// The validators' messages omit the value, which may be a credential.
function createValidator(isValid, parse = String) {
  return makeValidator((value) => {
    if (!isValid(value)) throw new EnvError();
    return parse(value);
  });
}

function defineInteger({ min = 1, max = MAX_INT32, ...options }) {
  const isValid = (value) => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max;
  return createValidator(isValid, Number)({ desc: `an integer from ${min} to ${max}`, ...options });
}

function defineUrl(protocols, desc) {
  const isValid = (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol);
  return createValidator(isValid)({ desc });
}

function defineChoice(choices) {
  return str({ choices, default: choices[0], desc: `one of ${choices.join(', ')}` });
}

const DATABASE_SETTINGS = {
  DATABASE_URL: createValidator((value) => /^postgres(ql)?:\/\//.test(value))({
    desc: 'the address of a PostgreSQL database, such as postgres://user:password@localhost:5432/dapple',
  }),
};

const MODEL_SETTINGS = {
  MODEL_BASE_URL: defineUrl(
    ['https:', 'http:'],
    'the URL of an OpenAI-compatible API, without /chat/completions',
  ),
  MODEL_API_KEY: str({ desc: "the model provider's API key" }),
  MODEL_NAME: str({ desc: 'the name of a model that accepts images' }),
  MODEL_MAX_OUTPUT_TOKENS: defineInteger({ default: 4000 }),
  MODEL_TOKEN_LIMIT_FIELD: defineChoice(['max_completion_tokens', 'max_tokens']),
};

const TIMEOUT_SETTINGS = { MODEL_TIMEOUT_MS: defineInteger({ default: 27_000, max: 600_000 }) };

const SERVER_SETTINGS = {
  ...DATABASE_SETTINGS,
  ...TIMEOUT_SETTINGS,
  HOST: str({ default: '0.0.0.0' }),
  PORT: defineInteger({ default: 3000, min: 0, max: 65_535 }),
  LOG_LEVEL: defineChoice(['info', 'warn', 'error', 'silent']),
  USAGE_HASH_SECRET: createValidator((value) => value.length >= 16)({
    desc: 'a random string of at least 16 characters',
  }),
  TRUST_PROXY: defineInteger({
    min: 0,
    desc: 'the number of proxies in front of the server, 0 for none',
  }),
  USER_DAILY_LIMIT: defineInteger({ default: 300 }),
  IP_DAILY_LIMIT: defineInteger({ default: 2000 }),
  GLOBAL_DAILY_LIMIT: defineInteger({ default: 20_000 }),
  MAX_CONCURRENT_REQUESTS: defineInteger({ default: 500 }),
};

function parseSettings(environment, settings) {
  return cleanEnv(environment, settings, {
    reporter({ errors }) {
      const lines = Object.keys(errors).map((name) => `  ${name}: ${settings[name].desc}`);
      if (lines.length === 0) return;
      const heading = 'Missing or invalid settings. Set them in the environment or in server/.env:';
      throw new SetupError([heading, ...lines].join('\n'));
    },
  });
}

/** Returns the process environment merged over server/.env, without empty values. */
export function loadEnvironment() {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseDatabaseConfig(environment) {
  return parseSettings(environment, DATABASE_SETTINGS);
}

export function parseModelConfig(environment) {
  return parseSettings(environment, { ...MODEL_SETTINGS, ...TIMEOUT_SETTINGS });
}

export function parseServerConfig(environment) {
  return parseSettings(environment, SERVER_SETTINGS);
}

export function parseProductionConfig(environment) {
  return parseSettings(environment, { ...SERVER_SETTINGS, ...MODEL_SETTINGS });
}
