import { Router } from 'express';
import { analyzePhoto } from './analysis/analyzePhoto.js';
import { validateImage } from './analysis/validateImage.js';
import { ApiError } from './ApiError.js';
import { createChatReply } from './chat/createChatReply.js';
import { createModelSession } from './model/createModelSession.js';
import { createDailyLimits } from './usage/createDailyLimits.js';
import { createUsageRepository } from './usage/createUsageRepository.js';

const getCaller = (request) => ({ userId: request.body.anonymousUserId, ipAddress: request.ip });

export function createRouter({ config, logger, pool, callModel }) {
  const dailyLimits = createDailyLimits({ config, logger, pool });
  const usageRepository = createUsageRepository(pool);

  /** Runs `useCase` with a model session, within the daily limits, and records what it cost. */
  async function runModelOperation({ operation, request, response }, useCase) {
    await dailyLimits.consumeModelRequest(getCaller(request));

    const session = createModelSession(callModel, config.MODEL_TIMEOUT_MS);
    const abortSession = () =>
      session.abort(new ApiError('client_disconnected', 'The client closed the connection.'));
    if (response.closed) abortSession();
    response.once('close', abortSession);

    let outcome = 'ok';
    try {
      return await useCase(session);
    } catch (error) {
      outcome = error instanceof ApiError ? error.code : 'internal_error';
      throw error;
    } finally {
      response.off('close', abortSession);
      session.close();
      // The model call is already paid for, so a failed write does not fail the request.
      await usageRepository
        .recordRequest({ operation, outcome, ...session.usage })
        .catch((error) => request.log.error({ error: error.cause }, 'Usage was not recorded'));
    }
  }

  const router = Router();

  router.post('/analyze', async (request, response) => {
    const { imageBase64 } = request.body;
    validateImage(imageBase64);
    const analysis = await runModelOperation(
      { operation: 'analyze', request, response },
      (session) => analyzePhoto(session, imageBase64),
    );
    response.json(analysis);
  });

  router.post('/chat', async (request, response) => {
    const { messages, analysis } = request.body;
    if (messages.at(-1).role !== 'user') {
      throw new ApiError('invalid_request', 'The last item of messages must have the role "user".');
    }
    const text = await runModelOperation({ operation: 'chat', request, response }, (session) =>
      createChatReply(session, { messages, analysis }),
    );
    response.json({ text });
  });

  router.post('/reports', async (request, response) => {
    const { contentType, reason } = request.body;
    await dailyLimits.consumeReport(getCaller(request));
    await usageRepository.recordReport({ contentType, reason });
    response.status(204).end();
  });

  router.get('/health', (request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', async (request, response) => {
    await usageRepository.checkAvailability();
    response.json({ status: 'ok' });
  });

  return router;
}
