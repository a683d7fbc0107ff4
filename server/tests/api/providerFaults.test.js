import { expect, test } from 'vitest';
import { expectProblem } from '../support/contract.js';
import { setUpDatabase } from '../support/database.js';
import {
  holdResponse,
  respondWithAnalysis,
  respondWithError,
  respondWithJson,
  respondWithText,
} from '../support/mockProvider.js';
import { startTestServer } from '../support/testServer.js';

const database = setUpDatabase();

function sendPartialBody(response, onSent) {
  response.writeHead(200, { 'content-type': 'application/json' }).write('{"choices": [', onSent);
}

test.each([
  ['HTTP 400', respondWithError(400)],
  ['HTTP 401', respondWithError(401, { code: 'invalid_api_key' })],
  ['HTTP 429', respondWithError(429, { code: 'rate_limit_exceeded' })],
  ['HTTP 500', respondWithError(500)],
  ['a redirect', (response) => response.writeHead(307, { location: '/v2' }).end()],
  ['an HTML page', (response) => response.end('<html></html>')],
  ['no choices', respondWithJson(200, { choices: [] })],
  ['a response over 1 MiB', respondWithText('a'.repeat(2_000_000))],
  ['a connection dropped before the headers', (response) => response.destroy()],
  [
    'a connection dropped inside the body',
    (response) => sendPartialBody(response, () => response.destroy()),
  ],
])('%s from the provider gives 502 without a retry', async (description, responder) => {
  const server = await startTestServer(database, { responders: [responder] });

  expectProblem(await server.postAnalyze(), 502, 'provider_error');
  expect(server.provider.requests).toHaveLength(1);
});

test.each([
  ['a refusal', respondWithText(null, { refusal: 'I cannot help with that.' })],
  ['filtered output', respondWithText('', { finishReason: 'content_filter' })],
  ['a filtered prompt', respondWithError(400, { code: 'content_filter' })],
])('%s gives 422 without a retry', async (description, responder) => {
  const server = await startTestServer(database, { responders: [responder] });

  expectProblem(await server.postAnalyze(), 422, 'model_refused');
  expect(server.provider.requests).toHaveLength(1);
});

test.each([
  ['no response', holdResponse],
  ['a stalled body', (response) => sendPartialBody(response)],
])('%s gives 504 at the deadline', async (description, responder) => {
  const server = await startTestServer(database, {
    responders: [responder],
    settings: { MODEL_TIMEOUT_MS: '200' },
  });

  expectProblem(await server.postAnalyze(), 504, 'model_timeout');
});

test('both attempts share one deadline', async () => {
  const signals = [];
  async function callModel({ signal }) {
    signals.push(signal);
    return { text: '{', inputTokens: 0, outputTokens: 0 };
  }
  const server = await startTestServer(database, { services: { callModel } });

  await server.postAnalyze();

  expect(signals).toHaveLength(2);
  expect(signals[1]).toBe(signals[0]);
});

test('a completion without token counts is accepted', async () => {
  const responders = [respondWithJson(200, { choices: [{ message: { content: 'Hello.' } }] })];
  const server = await startTestServer(database, { responders });

  expect((await server.postChat()).body).toEqual({ text: 'Hello.' });
});

test('the next request succeeds after a dropped connection', async () => {
  const responders = [(response) => response.destroy(), respondWithAnalysis()];
  const server = await startTestServer(database, { responders });
  await server.postAnalyze().expect(502);

  expect((await server.postAnalyze()).status).toBe(200);
});

test('a client that disconnects aborts the model call', async () => {
  const server = await startTestServer(database, { responders: [holdResponse] });
  const request = server.postAnalyze().end(() => {});
  await expect.poll(() => server.provider.requests).toHaveLength(1);

  request.abort();

  await expect.poll(() => server.provider.requests[0].response.closed).toBe(true);
  await expect
    .poll(() => database.query('SELECT outcome FROM daily_usage'))
    .toEqual([{ outcome: 'client_disconnected' }]);
});
