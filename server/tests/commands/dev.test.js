import { expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { runScript, startScript } from '../support/childProcess.js';
import { queryRows, SERVER_URL, setUpDatabase } from '../support/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { startMockProvider } from '../support/mockProvider.js';

const database = setUpDatabase();

async function startDevScript(scriptPath, settings) {
  const script = startScript([scriptPath], { DATABASE_URL: database.url, ...settings });
  const [, port] = await script.waitForOutput(/127\.0\.0\.1:(\d+)/);
  return { ...script, ...createApiClient(port) };
}

test('the dev server needs only DATABASE_URL', async () => {
  const server = await startDevScript('dev/index.js');

  expect((await server.postAnalyze()).body.bumpType).toBe('Inflamed papule');
});

test('the dev server uses the real model client when the model settings are set', async () => {
  const provider = await startMockProvider();
  const server = await startDevScript('dev/index.js', provider.settings);

  await server.postAnalyze();

  expect(provider.requests).toHaveLength(1);
  expect((await server.http.get('/dev/model')).body.usesFixtures).toBe(false);
});

test('the dev server exits with one message when DATABASE_URL is missing', async () => {
  expect(await runScript(['dev/index.js'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Missing .*server\/\.env:\n {2}DATABASE_URL: .*\n$/),
  });
});

test('the dev server exits with one message when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.stopForwarding();

  expect(await runScript(['dev/index.js'], { DATABASE_URL: proxy.url })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/),
  });
});

test.each(['SIGTERM', 'SIGINT'])(
  'the temporary server drops its database on %s',
  async (signal) => {
    const server = await startDevScript('dev/temporary.js');
    const [name] = await server.waitForOutput(/dapple_temporary_\w+/);
    const findDatabase = () =>
      queryRows(SERVER_URL, 'SELECT datname FROM pg_database WHERE datname = $1', [name]);
    expect(await findDatabase()).toHaveLength(1);

    server.child.kill(signal);
    await server.result;

    expect(await findDatabase()).toEqual([]);
  },
);
