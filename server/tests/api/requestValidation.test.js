import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_IMAGE_BYTES } from '../../src/analysis/validateImage.js';
import { expectProblem } from '../support/contract.js';
import { setUpDatabase } from '../support/database.js';
import { createJpegOfSize, createJpegWithDimensions, JPEG } from '../support/images.js';
import { startTestServer } from '../support/testServer.js';

const database = setUpDatabase();
const encodeImage = (bytes) => ({ imageBase64: bytes.toString('base64') });
const { imageBase64 } = encodeImage(JPEG);

test.each([
  ['no user ID', { anonymousUserId: undefined }, /anonymousUserId/],
  ['a user ID that is not a UUID', { anonymousUserId: "1'; --" }, /anonymousUserId/],
  ['no image', { imageBase64: undefined }, /imageBase64/],
  ['a number as the image', { imageBase64: 5 }, /imageBase64 must be string/],
  ['an unknown field', { model: 'other' }, /additional properties/],
])('%s gives 400 and names the cause', async (description, fields, detail) => {
  const server = await startTestServer(database);

  const response = await server.postAnalyze(fields);

  expectProblem(response, 400, 'invalid_request');
  expect(response.body.detail).toMatch(detail);
});

test.each([
  ['characters outside base64', { imageBase64: `${imageBase64}"},{` }, /base64/],
  ['a data: prefix', { imageBase64: `data:image/jpeg;base64,${imageBase64}` }, /base64/],
  ['the URL-safe alphabet', { imageBase64: JPEG.toString('base64url') }, /base64/],
  ['an empty image', { imageBase64: '' }, /not a JPEG/],
  ['a PNG signature', encodeImage(Buffer.from('89504e470d0a1a0a', 'hex')), /not a JPEG/],
  ['a JPEG cut inside its header', encodeImage(JPEG.subarray(0, 40)), /header is damaged/],
  ['a JPEG of zero width', encodeImage(createJpegWithDimensions(0, 10)), /header is damaged/],
])('%s gives 400 invalid_image and names the cause', async (description, fields, detail) => {
  const server = await startTestServer(database);

  const response = await server.postAnalyze(fields);

  expectProblem(response, 400, 'invalid_image');
  expect(response.body.detail).toMatch(detail);
});

test.each([
  ['one byte over 2 MiB', createJpegOfSize(MAX_IMAGE_BYTES + 1), /2097153 bytes/],
  ['1025 px wide', createJpegWithDimensions(1025, 10), /1025 x 10 px/],
  ['65535 px high', createJpegWithDimensions(10, 65_535), /10 x 65535 px/],
])('an image %s gives 413 and names the cause', async (description, bytes, detail) => {
  const server = await startTestServer(database);

  const response = await server.postAnalyze(encodeImage(bytes));

  expectProblem(response, 413, 'image_too_large');
  expect(response.body.detail).toMatch(detail);
});

test('an image of exactly 2 MiB is accepted', async () => {
  const server = await startTestServer(database);

  const response = await server.postAnalyze(encodeImage(createJpegOfSize(MAX_IMAGE_BYTES)));

  expect(response.status).toBe(200);
});

test('a body over the limit gives 413', async () => {
  const server = await startTestServer(database);

  const response = await server.postAnalyze({ imageBase64: 'A'.repeat(4_000_000) });

  expectProblem(response, 413, 'request_too_large');
});

test.each(['{"imageBase64": ', '[]', 'null', ''])('the body %j gives 400', async (body) => {
  const server = await startTestServer(database);

  const response = await server.http.post('/analyze').type('json').send(body);

  expectProblem(response, 400, 'invalid_request');
});

test('a body that is not application/json gives 415', async () => {
  const server = await startTestServer(database);

  const response = await server.http.post('/analyze').type('image/jpeg').send(JPEG);

  expectProblem(response, 415, 'unsupported_media_type');
});

test('a compressed body gives 415', async () => {
  const server = await startTestServer(database);

  const response = await server.http
    .post('/analyze')
    .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
    .send(gzipSync('{}'));

  expectProblem(response, 415, 'unsupported_media_type');
});

test.each(['/unknown', '/dev/model', '/analyze/x', '//analyze'])(
  'the path %s gives 404',
  async (path) => {
    const server = await startTestServer(database);

    expectProblem(await server.http.post(path).send({}), 404, 'not_found');
  },
);

test.each(['/CHAT', '/chat/', '/chat?a=b'])('the path %s is validated like /chat', async (path) => {
  const server = await startTestServer(database);

  expectProblem(await server.http.post(path).send({}), 400, 'invalid_request');
});

test.each(['/health', '/ready'])('%s answers HEAD', async (path) => {
  const server = await startTestServer(database);

  expect((await server.http.head(path)).status).toBe(200);
});

test('an unsupported method gives 405', async () => {
  const server = await startTestServer(database);

  expectProblem(await server.http.get('/analyze'), 405, 'method_not_allowed');
});

test('an invalid request neither reaches the model nor counts against a limit', async () => {
  const server = await startTestServer(database);

  await server.postAnalyze({ imageBase64: 'AAAA' });

  expect(server.provider.requests).toEqual([]);
  expect(await database.query('SELECT key FROM rate_limits')).toEqual([]);
});

test('random bytes after a JPEG signature never cause a server error', async () => {
  const server = await startTestServer(database);

  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
      const response = await server.postAnalyze(
        encodeImage(Buffer.concat([JPEG.subarray(0, 4), bytes])),
      );
      expect(response.status).toBeLessThan(500);
    }),
    { numRuns: 50 },
  );
});
