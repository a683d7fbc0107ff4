import { AsyncLocalStorage } from 'node:async_hooks';
import cors from 'cors';
import express from 'express';
import { ApiError } from '../src/ApiError.js';
import { createApp } from '../src/createApp.js';
import { handleError } from '../src/middleware/handleError.js';
import { createFakeModel, DEFAULT_FIXTURE_NAME, FIXTURE_NAMES } from './createFakeModel.js';

/**
 * Wraps the production app with CORS for the browser preview and fixture selection per request.
 * Without `services.callModel`, the fake model answers.
 */
export function createDevApp(services) {
  const fixtureNameStorage = new AsyncLocalStorage();
  const usesFixtures = services.callModel === undefined;
  const callModel = services.callModel ?? createFakeModel(() => fixtureNameStorage.getStore());

  function selectFixture(request, response, next) {
    const fixtureName = request.get('X-Dev-Fixture') || DEFAULT_FIXTURE_NAME;
    if (!FIXTURE_NAMES.includes(fixtureName)) {
      const detail = `X-Dev-Fixture must be one of ${FIXTURE_NAMES.join(', ')}.`;
      throw new ApiError('invalid_request', detail);
    }
    fixtureNameStorage.run(fixtureName, next);
  }

  const app = express();
  app.use(cors({ exposedHeaders: ['Retry-After', 'X-Request-Id'] }));
  app.get('/dev/model', (request, response) => {
    response.json({ usesFixtures, fixtureNames: FIXTURE_NAMES });
  });
  app.use(selectFixture);
  app.use(createApp({ ...services, callModel }));
  app.use(handleError);
  return app;
}
