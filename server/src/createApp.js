import express from 'express';
import * as OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { createRouter } from './createRouter.js';
import { createConcurrencyLimit } from './middleware/createConcurrencyLimit.js';
import { createRequestLogger } from './middleware/createRequestLogger.js';
import { handleError, handleUnknownRoute } from './middleware/handleError.js';
import { OPENAPI_PATH } from './openapi.js';

// A 2 MiB image is 2.67 MiB in base64. The largest valid chat request, fully escaped, is 500 KiB.
const ANALYZE_BODY_LIMIT = '3mb';
const DEFAULT_BODY_LIMIT = '512kb';

/**
 * @param {object} services
 * @param {import('./model/createModelClient.js').CallModel} services.callModel
 */
export function createApp({ config, logger, pool, callModel }) {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  // Before the body parsers, so that the cap also bounds the memory held by uploads.
  app.use(createConcurrencyLimit(config.MAX_CONCURRENT_REQUESTS));
  app.post('/analyze', express.json({ limit: ANALYZE_BODY_LIMIT, inflate: false }));
  app.post(['/chat', '/reports'], express.json({ limit: DEFAULT_BODY_LIMIT, inflate: false }));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      // The probes take no input, and monitors also call them with HEAD.
      ignorePaths: /^\/(health|ready)$/,
      validateRequests: { allowUnknownQueryParameters: true },
      validateSecurity: false,
      fileUploader: false,
    }),
  );
  app.use(createRouter({ config, logger, pool, callModel }));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
