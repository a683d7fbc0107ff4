import { launchApp, listFileUris, relaunchApp } from '../../support/testApp';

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
