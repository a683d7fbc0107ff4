import * as v from 'valibot';
import { AppError } from '../domain/AppError';
import { analysisSchema } from '../domain/analysisSchema';

/** @typedef {import('../types/api').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 30_000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
// The server's limits are daily.
const MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60;
const ERROR_CODES_BY_STATUS = {
  413: 'too_large',
  422: 'unreadable_result',
  429: 'rate_limited',
  504: 'timeout',
};

const chatResponseSchema = v.object({ text: v.pipe(v.string(), v.nonEmpty()) });

/**
 * Calls the Dapple server. Every failure is an AppError whose `code` is a scan failure reason.
 *
 * @param {object} options
 * @param {import('axios').AxiosInstance} options.httpClient Configured with the server's address.
 */
export function createApiClient({ httpClient, appState }) {
  async function post(path, body, responseSchema) {
    const { anonymousUserId } = appState.store.getState();
    const response = await httpClient
      .post(path, { anonymousUserId, ...body }, { timeout: REQUEST_TIMEOUT_MS })
      .catch((error) => Promise.reject(translateError(path, error)));
    const result = v.safeParse(responseSchema, response.data);
    if (!result.success) {
      throw new AppError('server_error', `POST ${path} returned a body outside the API contract`);
    }
    return result.output;
  }

  return {
    /**
     * @param {Schemas['AnalyzeRequest']['imageBase64']} imageBase64
     * @returns {Promise<Schemas['Analysis']>}
     */
    analyzePhoto: (imageBase64) => post('/analyze', { imageBase64 }, analysisSchema),

    /**
     * @param {Omit<Schemas['ChatRequest'], 'anonymousUserId'>} request
     * @returns {Promise<Schemas['ChatResponse']>}
     */
    requestReply: ({ messages, analysis }) =>
      post(
        '/chat',
        {
          messages: messages.map(({ role, text }) => ({ role, text })),
          analysis: analysis ? v.parse(analysisSchema, analysis) : undefined,
        },
        chatResponseSchema,
      ),

    /** @param {Omit<Schemas['ReportRequest'], 'anonymousUserId'>} request */
    reportContent: ({ contentType, reason }) =>
      post('/reports', { contentType, reason }, v.unknown()),
  };
}

/** The axios error is not kept as `cause`, because it holds the request body. */
function translateError(path, { response, code, message }) {
  // A connection that breaks during the body can fail with a successful status.
  if (!response || response.status < 300) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new AppError(isTimeout ? 'timeout' : 'network', `POST ${path} failed: ${message}`);
  }
  const { status, headers } = response;
  const defaultCode = status >= 500 ? 'server_error' : 'request_rejected';
  const error = new AppError(
    ERROR_CODES_BY_STATUS[status] ?? defaultCode,
    `POST ${path} returned status ${status}`,
  );
  error.retryAfterMs = parseRetryAfter(headers['retry-after']) * 1000;
  return error;
}

/** Returns the delay in seconds. */
function parseRetryAfter(header) {
  const seconds = Number(header);
  return seconds > 0 ? Math.min(seconds, MAX_RETRY_AFTER_SECONDS) : DEFAULT_RETRY_AFTER_SECONDS;
}
