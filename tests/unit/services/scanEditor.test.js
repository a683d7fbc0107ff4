import * as fc from 'fast-check';
import { SEVERITIES } from '../../../domain/severity';
import { seedScans } from '../../support/seedScans';
import { FIRST_PAGE, launchApp, listFileUris, selectRows } from '../../support/testApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await launchApp({ isSubscriber: true });
  await seedScans(app, [
    { id: 'chin-1', bumpId: 'chin' },
    { id: 'chin-2', bumpId: 'chin' },
    { id: 'arm-1', bumpId: 'arm' },
  ]);
});

const listFileNames = () => listFileUris(app).map((uri) => uri.split('/').at(-1));

test('deleting a scan deletes its file', async () => {
  await app.scanEditor.deleteScan('chin-1');

  expect(listFileNames()).toEqual(['chin-2.jpg', 'arm-1.jpg']);
});

test('deleting the last scan of a bump deletes the bump', async () => {
  await app.scanEditor.deleteScan('arm-1');

  expect(await app.scanReader.getBump('arm')).toBeNull();
});

test('deleting a scan detaches it from chat messages', async () => {
  app.chat.attachScan('chin-1');
  await (
    await app.chat.sendMessage('What is this?')
  ).delivery;
  await app.scanEditor.deleteScan('chin-1');

  expect(await app.chat.listMessages(FIRST_PAGE)).toMatchObject([
    { scanId: null },
    { scanId: null },
  ]);
});

test('deleting a bump deletes its scans, analyses and files', async () => {
  await app.scanEditor.deleteBump('chin');

  expect(await selectRows(app, 'SELECT id FROM scans')).toEqual([{ id: 'arm-1' }]);
  expect(await selectRows(app, 'SELECT scan_id FROM analyses')).toEqual([{ scan_id: 'arm-1' }]);
  expect(listFileNames()).toEqual(['arm-1.jpg']);
});

test('moving the last scan away deletes its bump and keeps its file', async () => {
  await app.scanEditor.moveScan('arm-1', 'chin');

  expect(await app.scanReader.listBumps(FIRST_PAGE)).toMatchObject([{ id: 'chin', scanCount: 3 }]);
  expect(listFileNames()).toContain('arm-1.jpg');
});

test('moving a deleted scan to a new bump creates no bump', async () => {
  await app.scanEditor.moveScanToNewBump('deleted', { bodyArea: 'leg' });

  expect((await app.scanReader.countRecords()).bumpCount).toBe(2);
});

test('a note is stored without surrounding whitespace', async () => {
  await app.scanEditor.setNote('arm-1', " It's itchy\n");

  expect((await app.scanReader.getScan('arm-1')).note).toBe("It's itchy");
});

test('a warning sign raises the care warning', async () => {
  await app.scanEditor.setWarningSigns('arm-1', ['fever']);

  expect((await app.scanReader.getScan('arm-1')).careWarning).toMatchObject({ isUrgent: true });
});

test('a bump can be renamed', async () => {
  await app.scanEditor.setBumpDetails('arm', { label: ' Elbow ', bodyArea: 'arm' });

  expect(await app.scanReader.getBump('arm')).toMatchObject({ label: 'Elbow', bodyArea: 'arm' });
});

test('the totals of every bump match its scans after any moves and deletions', async () => {
  const bumpIdArbitrary = fc.constantFrom('a', 'b', 'c');
  const scanArbitrary = fc.record({
    bumpId: bumpIdArbitrary,
    status: fc.constantFrom('done', 'failed'),
    analysis: fc.record({ severity: fc.constantFrom(...SEVERITIES) }),
  });
  // A null destination deletes the scan.
  const editArbitrary = fc.tuple(fc.nat(), fc.option(bumpIdArbitrary, { freq: 3 }));

  async function checkTotals(scanOptions, edits) {
    app = await launchApp();
    const scans = await seedScans(app, scanOptions);
    for (const [index, bumpId] of edits) {
      const scanId = scans[index % scans.length].id;
      if (!bumpId) await app.scanEditor.deleteScan(scanId);
      else if (await app.scanReader.getBump(bumpId)) await app.scanEditor.moveScan(scanId, bumpId);
    }
    const storedTotals = await selectRows(
      app,
      `SELECT id, scan_count, mild_count, moderate_count, severe_count, last_scan_at
       FROM bumps ORDER BY id`,
    );
    const computedTotals = await selectRows(
      app,
      `SELECT bump_id, count(*), sum(analyses.severity IS 'mild'),
         sum(analyses.severity IS 'moderate'), sum(analyses.severity IS 'severe'), max(taken_at)
       FROM scans LEFT JOIN analyses ON scan_id = scans.id GROUP BY bump_id ORDER BY bump_id`,
    );
    expect(storedTotals.map(Object.values)).toEqual(computedTotals.map(Object.values));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(scanArbitrary, { minLength: 1 }),
      fc.array(editArbitrary),
      checkTotals,
    ),
    { seed: 1, numRuns: 40 },
  );
});
