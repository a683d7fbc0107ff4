import { expect, test } from 'vitest';
import { USER_ID } from '../support/apiClient.js';
import { setUpDatabase } from '../support/database.js';
import { JPEG } from '../support/images.js';
import { respondWithAnalysis, respondWithError, respondWithText } from '../support/mockProvider.js';
import { BASE_SETTINGS, startTestServer } from '../support/testServer.js';

const database = setUpDatabase();

// Short enough to fit in the excerpt that a JSON syntax error quotes.
const PRIVATE_TEXT = 'PRIVATE';
const IP_ADDRESS = '198.51.100.23';
const SENSITIVE_VALUES = [
  PRIVATE_TEXT,
  IP_ADDRESS,
  '127.0.0.1',
  USER_ID,
  JPEG.toString('base64').slice(0, 16),
  'test-api-key',
  BASE_SETTINGS.USAGE_HASH_SECRET,
];

const sendPhoto = (server) => server.postAnalyze();
const sendChat = (server) => server.postChat({ messages: [{ role: 'user', text: PRIVATE_TEXT }] });

async function throwPrivateError() {
  const error = new Error(`${PRIVATE_TEXT}\n    at ${PRIVATE_TEXT}`);
  throw Object.assign(error, { body: PRIVATE_TEXT });
}

async function dumpDatabase() {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  return Promise.all(tables.map(({ tablename }) => database.query(`TABLE ${tablename}`)));
}

test.each([
  ['an analysis', 200, sendPhoto, { responders: [respondWithAnalysis({ summary: PRIVATE_TEXT })] }],
  ['a chat reply', 200, sendChat, { responders: [respondWithText(PRIVATE_TEXT)] }],
  ['a report', 204, (server) => server.postReport(), {}],
  ['invalid output', 422, sendPhoto, { responders: [respondWithText(`{${PRIVATE_TEXT}}`)] }],
  ['a refusal', 422, sendChat, { responders: [respondWithText(null, { refusal: PRIVATE_TEXT })] }],
  [
    'a provider error that quotes the key',
    502,
    sendChat,
    {
      responders: [respondWithError(401, { message: 'Bad key test-api-key', code: PRIVATE_TEXT })],
    },
  ],
  ['a dropped connection', 502, sendPhoto, { responders: [(response) => response.destroy()] }],
  ['an unexpected exception', 500, sendChat, { services: { callModel: throwPrivateError } }],
  ['malformed JSON', 400, ({ http }) => http.post('/chat').type('json').send(PRIVATE_TEXT), {}],
  ['an invalid value', 400, (server) => server.postReport({ reason: PRIVATE_TEXT }), {}],
  ['an unknown field', 400, (server) => server.postChat({ [PRIVATE_TEXT]: 1 }), {}],
  ['an invalid image', 400, (server) => server.postAnalyze({ imageBase64: PRIVATE_TEXT }), {}],
  ['an unknown path', 404, ({ http }) => http.get(`/${USER_ID}`), {}],
  ['a query string', 200, ({ http }) => http.get(`/health?user=${USER_ID}`), {}],
])(
  '%s leaves nothing sensitive in the logs, the database or an error response',
  async (description, status, sendRequest, options) => {
    const server = await startTestServer(database, { ...options, settings: { TRUST_PROXY: '1' } });

    const response = await sendRequest(server)
      .set({ 'X-Forwarded-For': IP_ADDRESS, 'X-Request-Id': USER_ID })
      .expect(status);

    await expect.poll(() => server.logs).not.toHaveLength(0);
    const errorBody = response.ok ? undefined : response.text;
    const output = JSON.stringify([server.logs, await dumpDatabase(), response.headers, errorBody]);
    expect(SENSITIVE_VALUES.filter((value) => output.includes(value))).toEqual([]);
  },
);

test('counter keys depend on USAGE_HASH_SECRET', async () => {
  for (const secret of ['first-usage-hash-secret', 'second-usage-hash-secret']) {
    const server = await startTestServer(database, { settings: { USAGE_HASH_SECRET: secret } });
    await server.postChat();
  }

  const rows = await database.query("SELECT key FROM rate_limits WHERE key LIKE 'model-user:%'");

  expect(rows).toHaveLength(2);
});

test('a request is logged once, under the ID in its response header', async () => {
  const server = await startTestServer(database, { responders: [respondWithError(401)] });

  const response = await server.postAnalyze();

  await expect
    .poll(() => server.logs)
    .toMatchObject([
      {
        level: 50,
        requestId: response.headers['x-request-id'],
        method: 'POST',
        path: '/analyze',
        status: 502,
        code: 'provider_error',
        detail: expect.stringContaining('HTTP 401'),
      },
    ]);
});

test('an unexpected exception is logged with its stack frames', async () => {
  const server = await startTestServer(database, { services: { callModel: throwPrivateError } });

  await server.postChat();

  await expect.poll(() => server.logs[0]?.error.frames[0]).toContain('throwPrivateError');
});
