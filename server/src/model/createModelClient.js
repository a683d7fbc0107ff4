import { Agent, request } from 'undici';
import { ApiError } from '../ApiError.js';
import { parseJson } from '../text/parseJson.js';

/**
 * @typedef {object} ModelRequest
 * @property {{ role: 'system' | 'user' | 'assistant', text: string }[]} messages
 * @property {string} [imageBase64] A validated JPEG, attached to the last message.
 * @property {object} [responseSchema] The JSON Schema that the reply must match.
 * @property {AbortSignal} signal
 *
 * @typedef {object} Completion
 * @property {string} text
 * @property {boolean} isRefusal
 * @property {boolean} isTruncated
 * @property {number} inputTokens
 * @property {number} outputTokens
 *
 * @typedef {(modelRequest: ModelRequest) => Promise<Completion>} CallModel
 */

const MAX_RESPONSE_BYTES = 1024 * 1024;
// Some providers report a filtered prompt as an HTTP 400 with one of these error codes.
const REFUSAL_ERROR_CODES = ['content_filter', 'content_policy_violation'];

const IMAGE_URL_PREFIX = 'data:image/jpeg;base64,';

/** Returns the JSON request body as a list of chunks. */
function buildBodyChunks(config, { messages, imageBase64, responseSchema }) {
  const providerMessages = messages.map(({ role, text }) => ({ role, content: text }));
  if (imageBase64) {
    providerMessages.at(-1).content = [
      { type: 'text', text: messages.at(-1).text },
      { type: 'image_url', image_url: { url: IMAGE_URL_PREFIX } },
    ];
  }
  const json = JSON.stringify({
    model: config.MODEL_NAME,
    [config.MODEL_TOKEN_LIMIT_FIELD]: config.MODEL_MAX_OUTPUT_TOKENS,
    response_format: responseSchema && {
      type: 'json_schema',
      json_schema: { name: 'response', strict: true, schema: responseSchema },
    },
    messages: providerMessages,
  });
  if (!imageBase64) return [json];

  // Validated base64 needs no escaping. Sending it as its own chunk avoids a copy of the image,
  // and JSON.stringify over it would be the most expensive step of the request.
  const imageIndex = json.lastIndexOf(IMAGE_URL_PREFIX) + IMAGE_URL_PREFIX.length;
  return [json.slice(0, imageIndex), imageBase64, json.slice(imageIndex)];
}

const parseTokenCount = (value) => (Number.isSafeInteger(value) && value > 0 ? value : 0);

function parseCompletion(statusCode, body) {
  const choice = statusCode === 200 ? body?.choices?.[0] : undefined;
  const isFilteredPrompt = statusCode === 400 && REFUSAL_ERROR_CODES.includes(body?.error?.code);
  if (!choice && !isFilteredPrompt) {
    // The provider's own message is discarded: it can quote the prompt or the API key.
    const detail = `The model provider returned HTTP ${statusCode} without a completion.`;
    throw new ApiError('provider_error', detail);
  }
  const { message, finish_reason: finishReason } = choice ?? {};
  return {
    text: typeof message?.content === 'string' ? message.content : '',
    isRefusal: isFilteredPrompt || Boolean(message?.refusal) || finishReason === 'content_filter',
    isTruncated: finishReason === 'length',
    inputTokens: parseTokenCount(body.usage?.prompt_tokens),
    outputTokens: parseTokenCount(body.usage?.completion_tokens),
  };
}

/**
 * A client for an OpenAI-compatible chat completions endpoint. It never retries, and `signal`
 * covers the response body as well as the headers.
 *
 * @returns {CallModel}
 */
export function createModelClient(config) {
  const url = new URL(config.MODEL_BASE_URL);
  url.pathname = url.pathname.replace(/\/*$/, '/chat/completions');
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

  return async function callModel(modelRequest) {
    const chunks = buildBodyChunks(config, modelRequest);
    const byteCount = chunks.reduce((sum, chunk) => sum + Buffer.byteLength(chunk), 0);
    const response = await request(url, {
      dispatcher,
      method: 'POST',
      headers: {
        authorization: `Bearer ${config.MODEL_API_KEY}`,
        'content-type': 'application/json',
        'content-length': String(byteCount),
      },
      body: chunks,
      signal: modelRequest.signal,
    }).catch(throwConnectionError);
    const responseText = await response.body.text().catch(throwConnectionError);
    return parseCompletion(response.statusCode, parseJson(responseText));
  };
}

function throwConnectionError(cause) {
  throw new ApiError('provider_error', 'The connection to the model provider failed.', { cause });
}
