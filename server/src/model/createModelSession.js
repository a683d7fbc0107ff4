import { ApiError } from '../ApiError.js';

/**
 * The model calls of one request: they share one deadline, and their usage is summed.
 * Call `close` when the request ends.
 *
 * @param {import('./createModelClient.js').CallModel} callModel
 */
export function createModelSession(callModel, timeoutMs) {
  const controller = new AbortController();
  const { signal } = controller;
  const usage = { modelCallCount: 0, inputTokens: 0, outputTokens: 0 };
  const timer = setTimeout(() => {
    controller.abort(new ApiError('model_timeout', `The model took more than ${timeoutMs} ms.`));
  }, timeoutMs);

  async function requestCompletion(modelRequest) {
    signal.throwIfAborted();
    usage.modelCallCount += 1;
    const completion = await callModel({ ...modelRequest, signal }).catch((error) => {
      throw signal.aborted ? signal.reason : error;
    });
    usage.inputTokens += completion.inputTokens;
    usage.outputTokens += completion.outputTokens;
    if (completion.isRefusal) throw new ApiError('model_refused', 'The model declined to answer.');
    return completion;
  }

  return {
    usage,
    requestCompletion,
    abort: (reason) => controller.abort(reason),
    close: () => clearTimeout(timer),
  };
}
