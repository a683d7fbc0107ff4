import { expect, test } from 'vitest';
import { expectProblem } from '../support/contract.js';
import { setUpDatabase } from '../support/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { respondWithAnalysis } from '../support/mockProvider.js';
import { startTestServer } from '../support/testServer.js';

const database = setUpDatabase();

async function startServerDuringOutage() {
  const proxy = await startDatabaseProxy(database.url);
  const server = await startTestServer(proxy);
  await server.http.get('/ready').expect(200, { status: 'ok' });
  proxy.stopForwarding();
  return { ...server, proxy };
}

test.each(['postAnalyze', 'postChat', 'postReport'])(
  'during an outage, %s gives 503 and does not reach the model',
  async (methodName) => {
    const server = await startServerDuringOutage();

    expectProblem(await server[methodName](), 503, 'database_unavailable');
    expect(server.provider.requests).toEqual([]);
  },
);

test('during an outage, /ready gives 503', async () => {
  const server = await startServerDuringOutage();

  expectProblem(await server.http.get('/ready'), 503, 'database_unavailable');
});

test('during an outage, /health gives 200', async () => {
  const server = await startServerDuringOutage();

  expect(await server.http.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('requests succeed without a restart when the database returns', async () => {
  const server = await startServerDuringOutage();
  await server.postAnalyze().expect(503);

  server.proxy.resumeForwarding();

  expect((await server.postAnalyze()).status).toBe(200);
});

test('an outage that starts during the model call does not lose the analysis', async () => {
  const proxy = await startDatabaseProxy(database.url);
  function respondAfterOutage(response) {
    proxy.stopForwarding();
    respondWithAnalysis()(response);
  }
  const server = await startTestServer(proxy, { responders: [respondAfterOutage] });

  expect((await server.postAnalyze()).status).toBe(200);
  expect(server.logs).toContainEqual(expect.objectContaining({ msg: 'Usage was not recorded' }));
});
