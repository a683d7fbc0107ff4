import { logError } from '../../../utils/logError';
import { buildAnalysis } from '../../fixtures/analysis';
import { UNDECODABLE_CONTENT } from '../../support/fakeMedia';
import {
  advanceTime,
  getRemainingScanCount,
  launchApp,
  setOnline,
  submitScan,
  waitUntilIdle,
} from '../../support/testApp';

jest.mock('../../../utils/logError');
jest.useFakeTimers();

let app;
let httpClient;

beforeEach(async () => {
  app = await launchApp();
  httpClient = app.platform.httpClient;
});

const getScan = (scanId) => app.scanReader.getScan(scanId);

function submitScanWithReplies(...replies) {
  httpClient.queueReply('/analyze', ...replies);
  return submitScan(app);
}

test('a result marks the scan done and uses one free scan', async () => {
  const scanId = await submitScanWithReplies({ data: buildAnalysis({ severity: 'moderate' }) });

  expect(await getScan(scanId)).toMatchObject({
    status: 'done',
    analysis: { severity: 'moderate' },
  });
  expect(await getRemainingScanCount(app)).toBe(1);
});

test('offline, the scan stays pending without an attempt', async () => {
  await setOnline(app, false);

  expect(await getScan(await submitScan(app))).toMatchObject({ status: 'pending', attempts: 0 });
});

describe.each([
  ['timeout', { errorCode: 'ECONNABORTED' }],
  ['network', { errorCode: 'ERR_NETWORK' }],
  ['server_error', { status: 503 }],
])('a %s failure', (failureReason, reply) => {
  test('leaves the scan pending with one attempt', async () => {
    const scanId = await submitScanWithReplies(reply);

    expect(await getScan(scanId)).toMatchObject({ status: 'pending', attempts: 1, failureReason });
  });

  test('marks the scan failed the third time', async () => {
    const scanId = await submitScanWithReplies(reply, reply, reply);
    await advanceTime(app, 15_000);
    await advanceTime(app, 60_000);

    expect(await getScan(scanId)).toMatchObject({ status: 'failed', attempts: 3, failureReason });
  });
});

test.each([
  ['unreadable_result', { status: 422 }],
  ['too_large', { status: 413 }],
  ['request_rejected', { status: 400 }],
  ['not_skin', { data: buildAnalysis({ notSkin: true }) }],
])('%s marks the scan failed at once, free of charge', async (failureReason, reply) => {
  const scanId = await submitScanWithReplies(reply);
  await advanceTime(app, 3_600_000);

  expect(await getScan(scanId)).toMatchObject({
    status: 'failed',
    attempts: 1,
    failureReason,
    analysis: null,
  });
  expect(await getRemainingScanCount(app)).toBe(2);
});

describe('status 429', () => {
  const reply = { status: 429, headers: { 'retry-after': '600' } };

  test('keeps the attempts and stores the time of the next one', async () => {
    const scanId = await submitScanWithReplies(reply);

    expect(await getScan(scanId)).toMatchObject({
      status: 'pending',
      attempts: 0,
      nextAttemptAt: new Date(app.clock.getNow().getTime() + 600_000).toISOString(),
    });
  });

  test('sends the scan again when the delay ends', async () => {
    const scanId = await submitScanWithReplies(reply);
    await advanceTime(app, 600_000);

    expect((await getScan(scanId)).status).toBe('done');
  });

  test('holds every pending scan, also across a reconnection', async () => {
    await setOnline(app, false);
    await submitScanWithReplies(reply);
    await submitScan(app);
    await setOnline(app, true);
    await setOnline(app, false);
    await setOnline(app, true);

    expect(httpClient.requests).toHaveLength(1);
  });
});

describe('a photo that cannot be uploaded', () => {
  test('over 2 MB fails without a request', async () => {
    const scanId = await submitScan(app, { content: Buffer.alloc(2 * 1024 * 1024 + 1) });

    expect(await getScan(scanId)).toMatchObject({ status: 'failed', failureReason: 'too_large' });
    expect(httpClient.requests).toEqual([]);
  });

  test.each([
    ['missing', (files, uri) => files.delete(uri)],
    ['corrupt', (files, uri) => files.set(uri, Buffer.from(UNDECODABLE_CONTENT))],
  ])('because it is %s fails, and does not block older scans', async (_, damageFile) => {
    await setOnline(app, false);
    const olderScanId = await submitScan(app);
    const scanId = await submitScan(app);
    damageFile(app.platform.fileSystem.files, (await getScan(scanId)).photoUri);
    await setOnline(app, true);

    expect((await getScan(scanId)).failureReason).toBe('photo_missing');
    expect((await getScan(olderScanId)).status).toBe('done');
  });
});

describe('a full disk', () => {
  let scanId;

  beforeEach(async () => {
    await setOnline(app, false);
    scanId = await submitScan(app);
    app.platform.fileSystem.freeBytes = 0;
    await setOnline(app, true);
  });

  test('stops the queue with storage_full', () => {
    expect(app.analysisQueue.store.getState().errorCode).toBe('storage_full');
    expect(logError).toHaveBeenCalledWith(expect.objectContaining({ code: 'storage_full' }));
  });

  test('leaves the scan pending without an attempt', async () => {
    expect(await getScan(scanId)).toMatchObject({ status: 'pending', attempts: 0 });
  });

  test('does not prevent a retry once there is space', async () => {
    app.platform.fileSystem.freeBytes = 1024 ** 3;
    await app.scanEditor.retryAnalysis(scanId);
    await waitUntilIdle();

    expect((await getScan(scanId)).status).toBe('done');
    expect(app.analysisQueue.store.getState().errorCode).toBeNull();
  });
});

describe('by hand', () => {
  test('a retry does not wait for the backoff', async () => {
    const scanId = await submitScanWithReplies({ status: 500 });
    await app.scanEditor.retryAnalysis(scanId);
    await waitUntilIdle();

    expect((await getScan(scanId)).status).toBe('done');
  });

  test('a failed scan can be analyzed again', async () => {
    const scanId = await submitScanWithReplies({ status: 422 });
    await app.scanEditor.retryAnalysis(scanId);
    await waitUntilIdle();

    expect(await getScan(scanId)).toMatchObject({ status: 'done', failureReason: null });
  });

  test('saving without analysis ends the automatic retries', async () => {
    const scanId = await submitScanWithReplies({ status: 500 });
    await app.scanEditor.skipAnalysis(scanId);
    await advanceTime(app, 3_600_000);

    expect(await getScan(scanId)).toMatchObject({ status: 'failed', failureReason: 'skipped' });
  });

  test.each(['retryAnalysis', 'skipAnalysis'])('%s leaves a done scan alone', async (method) => {
    const scanId = await submitScan(app);
    await app.scanEditor[method](scanId);
    await waitUntilIdle();

    expect((await getScan(scanId)).status).toBe('done');
    expect(httpClient.requests).toHaveLength(1);
  });
});
