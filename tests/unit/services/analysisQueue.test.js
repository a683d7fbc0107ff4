import {
  advanceTime,
  launchApp,
  launchOnPlatform,
  relaunchApp,
  selectRows,
  setLifecycleState,
  setOnline,
  submitScan,
  terminateApp,
  waitUntilIdle,
} from '../../support/testApp';

jest.useFakeTimers();

let app;
let httpClient;

beforeEach(async () => {
  app = await launchApp({ isSubscriber: true });
  httpClient = app.platform.httpClient;
});

const getStatus = async (scanId) => (await app.scanReader.getScan(scanId)).status;
const listUploads = () =>
  httpClient.listBodies('/analyze').map(({ imageBase64 }) => atob(imageBase64));

test('the photo and the scan are stored while the request is in flight', async () => {
  httpClient.holdReply('/analyze');
  const scan = await app.scanReader.getScan(await submitScan(app));

  expect(scan.status).toBe('analyzing');
  expect(await app.fileSystem.hasFile(scan.photoUri)).toBe(true);
});

test('a scan in flight at termination is pending after the launch', async () => {
  httpClient.holdReply('/analyze');
  const scanId = await submitScan(app);
  await setOnline(app, false);
  app = await relaunchApp(app);

  expect(await getStatus(scanId)).toBe('pending');
});

test('reconnection sends the waiting scans, newest first', async () => {
  await setOnline(app, false);
  for (const content of ['first', 'second', 'third']) await submitScan(app, { content });
  await setOnline(app, true);

  expect(listUploads()).toEqual(['third', 'second', 'first']);
});

test('launch sends a scan that was saved offline', async () => {
  await setOnline(app, false);
  const scanId = await submitScan(app);
  terminateApp(app);
  app.platform.connectivity.setOnline(true);
  app = await launchOnPlatform(app.platform);

  expect(await getStatus(scanId)).toBe('done');
});

test('foreground sends a scan whose backoff ended while timers were suspended', async () => {
  httpClient.queueReply('/analyze', { status: 500 });
  const scanId = await submitScan(app);
  app.platform.clock.advance(15_000);
  await setLifecycleState(app, 'active');

  expect(await getStatus(scanId)).toBe('done');
});

test('no trigger starts a second request while one is in flight', async () => {
  httpClient.holdReply('/analyze');
  const scanId = await submitScan(app, { content: 'first' });
  await submitScan(app, { content: 'second' });
  await setLifecycleState(app, 'active');
  await setOnline(app, false);
  await setOnline(app, true);
  await app.scanEditor.retryAnalysis(scanId);
  await waitUntilIdle();

  expect(listUploads()).toEqual(['first']);
});

test('a scan is not sent before its backoff ends', async () => {
  httpClient.queueReply('/analyze', { status: 500 });
  await submitScan(app);
  await advanceTime(app, 14_999);
  await setLifecycleState(app, 'active');

  expect(httpClient.requests).toHaveLength(1);
});

test('a backoff that ends at any step of a run still leads to a retry', async () => {
  const statuses = [];
  for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) {
    httpClient.queueReply('/analyze', { status: 500 });
    const scanId = await submitScan(app);
    let callCount = 0;
    app.simulatedProcess.onCall = () => {
      if (callCount++ === stepIndex) app.platform.clock.advance(15_000);
    };
    await app.analysisQueue.run();
    app.simulatedProcess.onCall = null;
    await advanceTime(app, 15_000);
    statuses.push(await getStatus(scanId));
  }

  expect(statuses).toEqual(Array(5).fill('done'));
});

test('the result for a deleted scan is discarded', async () => {
  const release = httpClient.holdReply('/analyze');
  await app.scanEditor.deleteScan(await submitScan(app));
  release();
  await waitUntilIdle();

  expect(await selectRows(app, 'SELECT * FROM analyses')).toEqual([]);
  expect(app.analysisQueue.store.getState().errorCode).toBeNull();
});

test('a request holds only the anonymous ID and the photo', async () => {
  await setOnline(app, false);
  const details = { content: 'photo', label: 'Left cheek', warningSigns: ['fever'] };
  await app.scanEditor.setNote(await submitScan(app, details), 'Itchy');
  await setOnline(app, true);

  const { anonymousUserId } = app.appState.store.getState();
  expect(httpClient.requests).toEqual([
    { path: '/analyze', body: { anonymousUserId, imageBase64: btoa('photo') } },
  ]);
});
