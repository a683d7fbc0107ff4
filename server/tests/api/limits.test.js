import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { USER_ID } from '../support/apiClient.js';
import { expectProblem } from '../support/contract.js';
import { setUpDatabase } from '../support/database.js';
import { holdResponse, respondWithAnalysis } from '../support/mockProvider.js';
import { startTestServer } from '../support/testServer.js';

const database = setUpDatabase();
const startServerWith = (settings) => startTestServer(database, { settings });
const createUser = () => ({ anonymousUserId: randomUUID() });

describe('daily limits', () => {
  beforeEach(() => {
    vi.setSystemTime('2027-03-01T23:00:00Z');
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  describe.each([
    ['USER_DAILY_LIMIT', 'user_limit_reached'],
    ['IP_DAILY_LIMIT', 'ip_limit_reached'],
    ['GLOBAL_DAILY_LIMIT', 'global_limit_reached'],
  ])('%s', (settingName, code) => {
    test('counts analyses and chat together, then gives 429 until UTC midnight', async () => {
      const server = await startServerWith({ [settingName]: '2' });
      await server.postAnalyze().expect(200);
      await server.postChat().expect(200);

      const response = await server.postAnalyze();

      expectProblem(response, 429, code);
      expect(response.headers['retry-after']).toBe('3600');
    });

    test('lets exactly the limit reach the model across two instances', async () => {
      const settings = { [settingName]: '7' };
      const servers = [await startServerWith(settings), await startServerWith(settings)];

      const responses = await Promise.all(
        Array.from({ length: 30 }, (value, index) => servers[index % 2].postChat()),
      );

      expect(responses.filter(({ status }) => status === 200)).toHaveLength(7);
      expect(servers.flatMap(({ provider }) => provider.requests)).toHaveLength(7);
    });

    test('resets at UTC midnight', async () => {
      const server = await startServerWith({ [settingName]: '1' });
      await server.postChat().expect(200);

      vi.setSystemTime('2027-03-02T00:00:00Z');

      expect((await server.postChat()).status).toBe(200);
    });
  });

  test("one user's refused requests use up neither the address limit nor the global limit", async () => {
    const server = await startServerWith({
      USER_DAILY_LIMIT: '1',
      IP_DAILY_LIMIT: '2',
      GLOBAL_DAILY_LIMIT: '2',
    });
    await server.postChat().expect(200);
    await server.postChat().expect(429);
    await server.postChat().expect(429);

    expect((await server.postChat(createUser())).status).toBe(200);
  });

  test('requests refused by the global limit do not count against a raised one', async () => {
    const server = await startServerWith({ GLOBAL_DAILY_LIMIT: '1' });
    await server.postChat().expect(200);
    await server.postChat().expect(429);

    const restartedServer = await startServerWith({ GLOBAL_DAILY_LIMIT: '2' });

    expect((await restartedServer.postChat()).status).toBe(200);
  });

  test('a user ID in upper case is the same user', async () => {
    const server = await startServerWith({ USER_DAILY_LIMIT: '1' });
    await server.postChat().expect(200);

    const response = await server.postChat({ anonymousUserId: USER_ID.toUpperCase() });

    expect(response.status).toBe(429);
  });

  test('one warning is logged at 80% of the global limit', async () => {
    const server = await startServerWith({ GLOBAL_DAILY_LIMIT: '5' });

    await Promise.all(Array.from({ length: 7 }, () => server.postChat()));

    expect(server.logs.filter(({ msg }) => msg.includes('80%'))).toMatchObject([
      { level: 40, requestCount: 4, globalLimit: 5 },
    ]);
  });

  test.each([
    ['0', '192.0.2.1', '192.0.2.2', 429],
    ['1', '192.0.2.1', '192.0.2.2', 200],
    ['1', '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['1', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['1', '192.0.2.1:5001', '192.0.2.1:5002', 429],
    ['1', '2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['1', '2001:db8:0:1::1', '[2001:db8:0:2::1]:5001', 200],
  ])(
    'with TRUST_PROXY=%s, X-Forwarded-For "%s" and then "%s" gives %i',
    async (hopCount, firstHeader, secondHeader, status) => {
      const server = await startServerWith({ IP_DAILY_LIMIT: '1', TRUST_PROXY: hopCount });
      await server.postChat().set('X-Forwarded-For', firstHeader).expect(200);

      const response = await server.postChat().set('X-Forwarded-For', secondHeader);

      expect(response.status).toBe(status);
    },
  );
});

test('expired counter rows are removed, and current ones are kept', async () => {
  const dayMs = 86_400_000;
  await database.query("INSERT INTO rate_limits VALUES ('expired', 1, $1), ('current', 1, $2)", [
    Date.now() - dayMs,
    Date.now() + dayMs,
  ]);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  await startTestServer(database);

  vi.advanceTimersByTime(5 * 60_000).useRealTimers();

  await expect
    .poll(() => database.query('SELECT key FROM rate_limits'))
    .toEqual([{ key: 'current' }]);
});

describe('at the concurrency cap', () => {
  async function startFullServer() {
    const server = await startTestServer(database, {
      settings: { MAX_CONCURRENT_REQUESTS: '1' },
      responders: [holdResponse, respondWithAnalysis()],
    });
    const heldResponse = Promise.resolve(server.postAnalyze());
    await expect.poll(() => server.provider.requests).toHaveLength(1);
    async function finishHeldRequest() {
      respondWithAnalysis()(server.provider.requests[0].response);
      await heldResponse;
    }
    return { ...server, finishHeldRequest };
  }

  test('another request gives 503', async () => {
    const server = await startFullServer();

    const response = await server.postAnalyze();
    await server.finishHeldRequest();

    expectProblem(response, 503, 'overloaded');
  });

  test('the health check passes', async () => {
    const server = await startFullServer();

    const response = await server.http.get('/health');
    await server.finishHeldRequest();

    expect(response.status).toBe(200);
  });

  test('a finished request frees its slot', async () => {
    const server = await startFullServer();

    await server.finishHeldRequest();

    expect((await server.postAnalyze()).status).toBe(200);
  });
});
