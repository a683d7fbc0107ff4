import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { create as createAxios } from 'axios';
import { createApiClient } from '../../../services/apiClient';
import { buildAnalysis } from '../../fixtures/analysis';

const anonymousUserId = '00000000-0000-4000-8000-000000000001';
const appState = { store: { getState: () => ({ anonymousUserId }) } };

let server;
let httpClient;
let apiClient;
let requests;
let respond;

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  httpClient = createAxios({ baseURL: `http://127.0.0.1:${server.address().port}`, proxy: false });
  apiClient = createApiClient({ httpClient, appState });
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

function setResponse(status, body, headers) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  respond = (response) => response.writeHead(status, headers).end(text);
}

test('analyzePhoto posts the photo and returns the fields of the contract', async () => {
  setResponse(200, { ...buildAnalysis(), id: 'unexpected' });

  expect(await apiClient.analyzePhoto('cGhvdG8=')).toEqual(buildAnalysis());
  expect(requests).toEqual([
    { method: 'POST', url: '/analyze', body: { anonymousUserId, imageBase64: 'cGhvdG8=' } },
  ]);
});

test('requestReply sends the role and text of each message only', async () => {
  setResponse(200, { text: 'Hi' });
  const messages = [{ id: 'message', role: 'user', text: 'Hello', scanId: 'scan' }];

  expect(await apiClient.requestReply({ messages, analysis: null })).toEqual({ text: 'Hi' });
  expect(requests[0].body).toEqual({
    anonymousUserId,
    messages: [{ role: 'user', text: 'Hello' }],
  });
});

test('reportContent sends no content and accepts an empty response', async () => {
  setResponse(204);
  await apiClient.reportContent({ contentType: 'analysis', reason: 'unsafe', text: 'Private' });

  expect(requests[0].body).toEqual({ anonymousUserId, contentType: 'analysis', reason: 'unsafe' });
});

test.each([
  [400, 'request_rejected'],
  [404, 'request_rejected'],
  [413, 'too_large'],
  [422, 'unreadable_result'],
  [429, 'rate_limited'],
  [500, 'server_error'],
  [502, 'server_error'],
  [503, 'server_error'],
  [504, 'timeout'],
])('status %i is %s', async (status, code) => {
  setResponse(status, { status });

  await expect(apiClient.analyzePhoto('')).rejects.toMatchObject({ code });
});

test.each([
  [{ 'Retry-After': '120' }, 120_000],
  [{}, 60_000],
  [{ 'Retry-After': '0' }, 60_000],
  [{ 'Retry-After': 'soon' }, 60_000],
  [{ 'Retry-After': '99999999999999' }, 86_400_000],
])('status 429 with the headers %j has a delay of %i ms', async (headers, retryAfterMs) => {
  setResponse(429, {}, headers);

  await expect(apiClient.analyzePhoto('')).rejects.toMatchObject({ retryAfterMs });
});

test.each([
  ["a captive portal's page", '<html>Sign in</html>'],
  ['an empty body', ''],
  ['an unknown severity', buildAnalysis({ severity: 'critical' })],
  ['a missing field', buildAnalysis({ seeProfessional: undefined })],
])('status 200 with %s is server_error', async (_, body) => {
  setResponse(200, body);

  await expect(apiClient.analyzePhoto('')).rejects.toMatchObject({ code: 'server_error' });
});

test('an empty chat reply is server_error', async () => {
  setResponse(200, { text: '' });

  await expect(apiClient.requestReply({ messages: [] })).rejects.toMatchObject({
    code: 'server_error',
  });
});

test('a connection that closes without a response is network', async () => {
  respond = (response) => response.destroy();

  await expect(apiClient.analyzePhoto('')).rejects.toMatchObject({ code: 'network' });
});

test('a connection that closes during the body is network', async () => {
  respond = (response) => {
    response.writeHead(200, { 'Content-Length': 100 });
    response.write('{', () => response.destroy());
  };

  await expect(apiClient.analyzePhoto('')).rejects.toMatchObject({ code: 'network' });
});

test('no response within the 30-second timeout is timeout', async () => {
  respond = jest.fn();
  let requestedTimeoutMs;
  httpClient.interceptors.request.use((config) => {
    requestedTimeoutMs = config.timeout;
    return { ...config, timeout: 20 };
  });

  await expect(apiClient.analyzePhoto('')).rejects.toMatchObject({ code: 'timeout' });
  expect(requestedTimeoutMs).toBe(30_000);
});

test('an error does not hold the photo', async () => {
  setResponse(500, {});
  const error = await apiClient.analyzePhoto('cGhvdG8=').catch((requestError) => requestError);

  expect(error.code).toBe('server_error');
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain('cGhvdG8=');
});
