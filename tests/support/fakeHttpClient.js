import { buildAnalysis } from '../fixtures/analysis';

export const DEFAULT_CHAT_REPLY = 'Wash gently twice a day.';

const DEFAULT_BODIES = {
  '/analyze': buildAnalysis(),
  '/chat': { text: DEFAULT_CHAT_REPLY },
  '/reports': '',
};

/**
 * @typedef {object} Reply
 * @property {number} [status] Defaults to 200.
 * @property {any} [data] Defaults to a valid body for the path.
 * @property {object} [headers] With lower-case names.
 * @property {'ECONNABORTED' | 'ERR_NETWORK'} [errorCode] A timeout or a failure without a response.
 */

/** The part of axios that the app uses. A request succeeds unless a test has queued a reply. */
export function createFakeHttpClient({ connectivity }) {
  const requests = [];
  const replyQueues = { '/analyze': [], '/chat': [], '/reports': [] };

  async function post(path, body) {
    if (!(await connectivity.isOnline())) return buildResponse(path, { errorCode: 'ERR_NETWORK' });
    requests.push({ path, body: JSON.parse(JSON.stringify(body)) });
    return buildResponse(path, await replyQueues[path].shift());
  }

  return {
    post,
    requests,
    listBodies: (path) =>
      requests.filter((request) => request.path === path).map(({ body }) => body),

    /** @param {...Reply} replies One for each of the next requests to `path`. */
    queueReply: (path, ...replies) => void replyQueues[path].push(...replies),

    /** Leaves the next request to `path` in flight, and returns `release(reply)`, which ends it. */
    holdReply(path) {
      let release;
      replyQueues[path].push(new Promise((resolve) => (release = resolve)));
      return release;
    },
  };
}

function buildResponse(path, reply = {}) {
  const { status = 200, data = DEFAULT_BODIES[path], headers = {}, errorCode } = reply;
  if (errorCode) throw Object.assign(new Error(errorCode), { code: errorCode });
  const response = { status, data, headers };
  if (status >= 400) throw Object.assign(new Error(`Status ${status}`), { response });
  return response;
}
