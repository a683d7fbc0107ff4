import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { ANALYSIS_FIXTURES } from '../../dev/analysisFixtures.js';

export const INPUT_TOKENS = 900;
export const OUTPUT_TOKENS = 250;

/** Returns a responder: a function that answers one provider request. */
export function respondWithJson(status, body) {
  return (response) => {
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  };
}

/** Responds with a chat completion object in the OpenAI API's format. */
export function respondWithText(content, { finishReason = 'stop', refusal = null } = {}) {
  return respondWithJson(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1_800_000_000,
    model: 'test-model',
    choices: [
      { index: 0, message: { role: 'assistant', content, refusal }, finish_reason: finishReason },
    ],
    usage: {
      prompt_tokens: INPUT_TOKENS,
      completion_tokens: OUTPUT_TOKENS,
      total_tokens: INPUT_TOKENS + OUTPUT_TOKENS,
    },
  });
}

export function respondWithAnalysis(fields) {
  return respondWithText(JSON.stringify({ ...ANALYSIS_FIXTURES.mild, ...fields }));
}

export function respondWithError(status, { code = null, message = 'Request failed.' } = {}) {
  return respondWithJson(status, {
    error: { message, type: 'invalid_request_error', param: null, code },
  });
}

/** Leaves the request open. The test can answer it through `provider.requests[index].response`. */
export function holdResponse() {}

/** An OpenAI-compatible endpoint that uses `responders` in order and repeats the last one. */
export async function startMockProvider(responders = [respondWithAnalysis()]) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    const respond = responders[requests.length] ?? responders.at(-1);
    requests.push({ url: request.url, headers: request.headers, body, response });
    respond(response, body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });

  return {
    requests,
    settings: {
      MODEL_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      MODEL_API_KEY: 'test-api-key',
      MODEL_NAME: 'test-model',
    },
  };
}
