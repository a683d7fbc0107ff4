import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.js';
import { createApiClient } from '../support/apiClient.js';
import { runScript, startScript } from '../support/childProcess.js';
import { SERVER_URL, setUpDatabase } from '../support/database.js';
import { holdResponse, respondWithAnalysis, startMockProvider } from '../support/mockProvider.js';
import { BASE_SETTINGS } from '../support/testServer.js';

const database = setUpDatabase();

test('the server refuses to start and names every missing setting', async () => {
  const { exitCode, stderr } = await runScript(['src/index.js'], { DATABASE_URL: database.url });

  expect(exitCode).toBe(1);
  expect(stderr.match(/(?<=^ {2})[A-Z_]+/gm)).toEqual([
    'USAGE_HASH_SECRET',
    'TRUST_PROXY',
    'MODEL_BASE_URL',
    'MODEL_API_KEY',
    'MODEL_NAME',
  ]);
});

describe('after SIGTERM', () => {
  async function terminateDuringRequest() {
    const provider = await startMockProvider([holdResponse]);
    const settings = { ...BASE_SETTINGS, ...provider.settings, DATABASE_URL: database.url };
    const script = startScript(['src/index.js'], settings);
    const [, port] = await script.waitForOutput(/"port":(\d+)/);
    const client = createApiClient(port);
    const pendingResponse = Promise.resolve(client.postAnalyze().set('Connection', 'keep-alive'));
    await expect.poll(() => provider.requests).toHaveLength(1);

    script.child.kill('SIGTERM');
    await script.waitForOutput(/Shutting down/);

    function finishRequest() {
      respondWithAnalysis()(provider.requests[0].response);
      return pendingResponse;
    }
    return { script, client, finishRequest };
  }

  test('a request in flight finishes, and the process exits with 0', async () => {
    const { script, finishRequest } = await terminateDuringRequest();

    expect((await finishRequest()).status).toBe(200);
    expect((await script.result).exitCode).toBe(0);
  });

  test('new connections are refused', async () => {
    const { client, finishRequest } = await terminateDuringRequest();

    await expect(client.http.get('/health')).rejects.toThrow('ECONNREFUSED');
    await finishRequest();
  });
});

test('migrations apply once', async () => {
  const emptyDatabase = await createTemporaryDatabase(SERVER_URL);
  onTestFinished(() => emptyDatabase.drop());
  const settings = { DATABASE_URL: emptyDatabase.url };

  const firstRun = await runScript(['src/migrate.js'], settings);
  const secondRun = await runScript(['src/migrate.js'], settings);

  expect(firstRun.stdout).toMatch(/^Applied .*create-usage-tables/);
  expect(secondRun.stdout).toBe('No pending migrations\n');
});
