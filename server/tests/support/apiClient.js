import supertest from 'supertest';
import { JPEG } from './images.js';

export const USER_ID = '7b0f6c1e-52d4-4c0a-9a55-3f1d2e8b9c47';
export const QUESTION = { role: 'user', text: 'How often should I wash my face?' };

/** Each method sends a valid request, with `fields` merged over the body. */
export function createApiClient(port) {
  const http = supertest(`http://127.0.0.1:${port}`);
  const postJson = (path, body) => http.post(path).send({ anonymousUserId: USER_ID, ...body });
  return {
    http,
    postAnalyze: (fields) =>
      postJson('/analyze', { imageBase64: JPEG.toString('base64'), ...fields }),
    postChat: (fields) => postJson('/chat', { messages: [QUESTION], ...fields }),
    postReport: (fields) =>
      postJson('/reports', { contentType: 'analysis', reason: 'inaccurate', ...fields }),
  };
}
