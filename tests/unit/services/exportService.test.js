import {
  launchApp,
  listFileUris,
  relaunchApp,
  setLifecycleState,
  waitUntilIdle,
} from '../../support/testApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await launchApp({ now: new Date(2026, 5, 10, 23, 30) });
});

function shareFile(baseName) {
  const writeFile = (uri) => app.fileSystem.writeBase64(uri, btoa(baseName));
  return app.exporter.shareFile({ baseName, extension: 'pdf', writeFile });
}

test('shares the file under a name with the local date', async () => {
  await shareFile('report');

  expect(app.platform.sharing.sharedFiles).toMatchObject([
    { uri: 'file:///cache/Exports/report-2026-06-10.pdf', extension: 'pdf' },
  ]);
});

test('keeps only the latest export', async () => {
  await shareFile('first');
  await shareFile('second');

  expect(listFileUris(app)).toEqual(['file:///cache/Exports/second-2026-06-10.pdf']);
});

test('the next launch deletes the export', async () => {
  await shareFile('report');

  expect(listFileUris(await relaunchApp(app))).toEqual([]);
});

test('a locked app opens the share sheet only after the unlock', async () => {
  await app.appLock.setEnabled(true);
  await setLifecycleState(app, 'background');
  await setLifecycleState(app, 'active');

  const sharePromise = shareFile('report');
  await waitUntilIdle(app);
  expect(app.platform.sharing.sharedFiles).toHaveLength(0);

  await app.appLock.unlock();
  await sharePromise;
  expect(app.platform.sharing.sharedFiles).toHaveLength(1);
});
