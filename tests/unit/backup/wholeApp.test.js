import { seedScans } from '../../support/seedScans';
import {
  FIRST_PAGE,
  launchApp,
  listFileUris,
  relaunchApp,
  selectRows,
  submitScan,
  waitUntilIdle,
} from '../../support/testApp';

jest.useFakeTimers();

async function exportBytes(app) {
  await app.backup.exportBackup();
  return app.platform.sharing.sharedFiles.at(-1).bytes;
}

function importBytes(app, bytes) {
  app.platform.documentPicker.fileBytes = bytes;
  return app.backup.importBackup();
}

async function exportSeededScans(scans) {
  const app = await launchApp({ isSubscriber: true });
  await seedScans(app, scans);
  return exportBytes(app);
}

test('a scan that the app analyzed is restored after "Delete all data"', async () => {
  const app = await launchApp({ isSubscriber: true });
  const scanId = await submitScan(app, { label: 'Chin', warningSigns: ['fever'] });
  const expectedScan = await app.scanReader.getScan(scanId);
  const expectedFiles = new Map(app.platform.fileSystem.files);
  const archive = await exportBytes(app);
  await app.dataEraser.deleteAllData();

  await importBytes(app, archive);

  expect(await app.scanReader.getScan(scanId)).toEqual({ ...expectedScan, status: 'done' });
  expect(app.platform.fileSystem.files).toEqual(expectedFiles);
});

test("a subscriber's older scans are locked for a free user who imports them", async () => {
  const archive = await exportSeededScans([{}, {}, {}, {}]);
  const app = await launchApp();

  await importBytes(app, archive);

  const scans = await app.scanReader.listLatestScans(FIRST_PAGE);
  expect(scans.map((scan) => scan.isLocked)).toEqual([false, false, false, true]);
});

test("a free user's export holds the locked scans", async () => {
  const source = await launchApp();
  await seedScans(source, [{ id: 'oldest', note: 'Locked note' }, {}, {}, {}]);
  const archive = await exportBytes(source);
  const app = await launchApp({ isSubscriber: true });

  await importBytes(app, archive);

  expect(await app.scanReader.getScan('oldest')).toMatchObject({
    note: 'Locked note',
    analysis: { hasDetails: true },
  });
});

test('an imported pending scan is analyzed', async () => {
  const archive = await exportSeededScans([{ id: 'waiting', status: 'pending' }]);
  const app = await launchApp();

  await importBytes(app, archive);
  await waitUntilIdle();

  expect(await app.scanReader.getScan('waiting')).toMatchObject({ status: 'done' });
});

test('a termination while photos are copied leaves nothing after the next launch', async () => {
  const archive = await exportSeededScans([{}, {}, {}]);
  const app = await launchApp();
  let writerCount = 0;
  app.simulatedProcess.onCall = (name) => {
    if (name === 'fileSystem.openWriter') writerCount += 1;
    if (writerCount === 3) app.simulatedProcess.terminate();
  };
  importBytes(app, archive);
  await waitUntilIdle();

  const relaunchedApp = await relaunchApp(app);

  expect(writerCount).toBe(3);
  expect(await selectRows(relaunchedApp, 'SELECT id FROM scans')).toEqual([]);
  expect(listFileUris(relaunchedApp)).toEqual([]);
});
