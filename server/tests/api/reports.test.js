import { expect, test } from 'vitest';
import { expectProblem } from '../support/contract.js';
import { setUpDatabase } from '../support/database.js';
import { startTestServer } from '../support/testServer.js';

const database = setUpDatabase();

test('reports are counted by content type and reason', async () => {
  const server = await startTestServer(database);

  await server.postReport().expect(204);
  await server.postReport().expect(204);
  await server.postReport({ contentType: 'chat_message', reason: 'unsafe' }).expect(204);

  expect(
    await database.query(
      'SELECT content_type, reason, report_count::int FROM daily_reports ORDER BY content_type',
    ),
  ).toEqual([
    { content_type: 'analysis', reason: 'inaccurate', report_count: 2 },
    { content_type: 'chat_message', reason: 'unsafe', report_count: 1 },
  ]);
});

test.each([{ reason: 'boring' }, { contentType: 'photo' }, { text: 'The reported content' }])(
  'a report with %j gives 400',
  async (fields) => {
    const server = await startTestServer(database);

    expectProblem(await server.postReport(fields), 400, 'invalid_request');
  },
);

test('a user who reached the model limit can still report', async () => {
  const server = await startTestServer(database, { settings: { USER_DAILY_LIMIT: '1' } });
  await server.postAnalyze().expect(200);

  expect((await server.postReport()).status).toBe(204);
});

test('reports have their own daily limit', async () => {
  const server = await startTestServer(database, { settings: { USER_DAILY_LIMIT: '1' } });
  await server.postReport().expect(204);

  expectProblem(await server.postReport(), 429, 'user_limit_reached');
});
