import { expect, test } from 'vitest';
import { createDevApp } from '../../dev/createDevApp.js';
import { LONG_ANALYSIS } from '../../dev/longTextFixture.js';
import { expectProblem, getSchemaErrors } from '../support/contract.js';
import { setUpDatabase } from '../support/database.js';
import { startTestServer } from '../support/testServer.js';

const database = setUpDatabase();

const startDevServer = () =>
  startTestServer(database, { buildApp: createDevApp, services: { callModel: undefined } });

test.each([
  ['', { bumpType: 'Inflamed papule', severity: 'mild', seeProfessional: false }],
  ['moderate', { bumpType: 'Ingrown hair', severity: 'moderate', seeProfessional: false }],
  ['severe', { bumpType: 'Boil', severity: 'severe', seeProfessional: true }],
  ['bleeding', { summary: expect.stringContaining('bleeding'), seeProfessional: true }],
  ['mole', { seeProfessional: true, productSuggestions: [] }],
  ['lowConfidence', { confidence: 'low', seeProfessional: false }],
  ['longText', LONG_ANALYSIS],
  ['notSkin', { notSkin: true }],
])('the fixture "%s" returns its analysis', async (fixtureName, expected) => {
  const server = await startDevServer();

  const { body } = await server.postAnalyze().set('X-Dev-Fixture', fixtureName);

  expect(body).toMatchObject(expected);
  expect(getSchemaErrors('Analysis', body)).toEqual([]);
});

test.each([
  ['postAnalyze', 'invalidJson', 422, 'unreadable_output'],
  ['postChat', 'invalidJson', 422, 'unreadable_output'],
  ['postAnalyze', 'serverError', 502, 'provider_error'],
  ['postChat', 'serverError', 502, 'provider_error'],
  ['postChat', 'unknown', 400, 'invalid_request'],
])('%s with the fixture "%s" gives %i', async (methodName, fixtureName, status, code) => {
  const server = await startDevServer();

  expectProblem(await server[methodName]().set('X-Dev-Fixture', fixtureName), status, code);
});

test('the longText chat reply has the maximum length', async () => {
  const server = await startDevServer();

  const { body } = await server.postChat().set('X-Dev-Fixture', 'longText');

  expect([...body.text]).toHaveLength(2000);
});

test('the slow fixture obeys the deadline', async () => {
  const server = await startTestServer(database, {
    buildApp: createDevApp,
    services: { callModel: undefined },
    settings: { MODEL_TIMEOUT_MS: '50' },
  });

  expectProblem(await server.postChat().set('X-Dev-Fixture', 'slow'), 504, 'model_timeout');
});

test('concurrent requests each get their own fixture', async () => {
  const server = await startDevServer();
  const fixtureNames = Array(8).fill(['mild', 'moderate', 'severe']).flat();

  const responses = await Promise.all(
    fixtureNames.map((name) => server.postAnalyze().set('X-Dev-Fixture', name)),
  );

  expect(responses.map(({ body }) => body.severity)).toEqual(fixtureNames);
});

test('/dev/model lists the fixtures in use', async () => {
  const server = await startDevServer();

  expect((await server.http.get('/dev/model')).body).toEqual({
    usesFixtures: true,
    fixtureNames: expect.arrayContaining(['mild', 'slow']),
  });
});

test('the browser preview may read Retry-After', async () => {
  const server = await startDevServer();

  expect((await server.postChat()).headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': expect.stringContaining('Retry-After'),
  });
});

test('the production app ignores X-Dev-Fixture', async () => {
  const server = await startTestServer(database);

  const response = await server.postAnalyze().set('X-Dev-Fixture', 'serverError');

  expect(response.status).toBe(200);
});
