import { COLORS } from '../../../utils/theme';
import { buildAnalysis } from '../../fixtures/analysis';
import { UNDECODABLE_CONTENT } from '../../support/fakeMedia';
import { seedScans } from '../../support/seedScans';
import { launchApp, listFileUris } from '../../support/testApp';

jest.useFakeTimers();

const { healingTimeline } = buildAnalysis();

/** Stores `scans` as one bump. */
async function launchWithScans(scans, options) {
  const app = await launchApp(options);
  await seedScans(
    app,
    scans.map((scan) => ({ bumpId: 'jaw', ...scan })),
  );
  return app;
}

async function printReport(app) {
  await app.report.shareDoctorReport('jaw');
  return app.platform.printer.htmlDocuments.at(-1);
}

const createReport = async (scans, options) => printReport(await launchWithScans(scans, options));

/** A seeded photo's content is `photo <scan ID>`. */
function listPhotoScanIds(html) {
  return [...html.matchAll(/base64,([^"]+)"/g)].map(([, base64]) =>
    Buffer.from(base64, 'base64').toString().replace('photo ', ''),
  );
}

test('is shared as a PDF with a neutral name, and leaves no other temporary file', async () => {
  const app = await launchWithScans([{ id: 'scan', bump: { label: 'Jaw' } }]);
  const uri = 'file:///cache/Exports/dapple-report-2026-06-10.pdf';

  await printReport(app);

  expect(app.platform.sharing.sharedFiles).toMatchObject([{ uri, extension: 'pdf' }]);
  expect(listFileUris(app)).toEqual([app.photoStore.getUri('scan.jpg'), uri]);
});

test('has the dated photos, oldest first', async () => {
  const html = await createReport([{ id: 'first' }, { id: 'second' }]);

  expect(listPhotoScanIds(html)).toEqual(['first', 'second']);
  expect(html).toMatch(/<h3>8 Jun 2026.*<h3>9 Jun 2026/s);
});

test("has the user's note and warning signs", async () => {
  const html = await createReport([{ note: 'Itchy', warningSigns: ['bleeding', 'fever'] }]);

  expect(html).toContain('Itchy');
  expect(html).toContain('Reported warning signs:</b> Bleeding, Fever');
});

test('labels the result and the chart as the work of an AI', async () => {
  const html = await createReport([{}]);

  expect(html).toMatch(/AI result, not a diagnosis.*Whitehead · Mild · High confidence/s);
  expect(html).toContain('Severity over time (AI estimate)');
});

test('has no chart while no scan is analyzed', async () => {
  const html = await createReport([{ status: 'failed' }]);

  expect(html).toContain('This photo was not analyzed.');
  expect(html).not.toContain('<svg');
});

test('names a missing photo and keeps the rest', async () => {
  const app = await launchWithScans([{ id: 'missing' }, { id: 'present' }]);
  app.fileSystem.files.delete(app.photoStore.getUri('missing.jpg'));

  const html = await printReport(app);

  expect(html).toContain('Photo not available');
  expect(listPhotoScanIds(html)).toEqual(['present']);
});

test('treats a photo that cannot be decoded as missing', async () => {
  const app = await launchWithScans([{ id: 'damaged' }, { id: 'present' }]);
  app.fileSystem.files.set(app.photoStore.getUri('damaged.jpg'), Buffer.from(UNDECODABLE_CONTENT));

  const html = await printReport(app);

  expect(html).toContain('Photo not available');
  expect(listPhotoScanIds(html)).toEqual(['present']);
});

test('lists the latest 100 scans and counts the others', async () => {
  const scans = Array.from({ length: 102 }, (_, index) => ({ id: `scan${index}` }));

  const html = await createReport(scans, { isSubscriber: true });

  expect(listPhotoScanIds(html)).toEqual(scans.slice(2).map(({ id }) => id));
  expect(html).toContain('2 earlier scans are not included.');
});

describe('escaping', () => {
  const TEXT = '<i>$& %{count}</i>';
  const ESCAPED_TEXT = '&lt;i&gt;$&amp; %{count}&lt;/i&gt;';

  test.each([
    ['the label', { bump: { label: TEXT } }],
    ['the note', { note: TEXT }],
    ['the type', { analysis: { bumpType: TEXT } }],
    ['the summary', { analysis: { summary: TEXT } }],
    ['the healing timeline', { analysis: { healingTimeline: TEXT } }],
    ['the warning', { analysis: { seeProfessional: true, professionalReason: TEXT } }],
  ])('%s stays text', async (_, scan) => {
    const html = await createReport([scan], { isSubscriber: true });

    expect(html).toContain(ESCAPED_TEXT);
    expect(html).not.toContain('<i>');
  });
});

describe('free limits', () => {
  const UNLOCKED_SCANS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
  const buildOldScan = (analysis) => ({
    id: 'old',
    note: 'Itchy',
    analysis: { bumpType: 'Cyst', severity: 'severe', ...analysis },
  });

  test("a subscriber's report has every scan and the healing timeline", async () => {
    const html = await createReport([buildOldScan(), ...UNLOCKED_SCANS], { isSubscriber: true });

    expect(listPhotoScanIds(html)).toEqual(['old', 'first', 'second', 'third']);
    expect(html).toContain(healingTimeline);
  });

  test("a free user's report has no healing timeline", async () => {
    expect(await createReport([{}])).not.toContain(healingTimeline);
  });

  test('a locked scan is only counted', async () => {
    const html = await createReport([buildOldScan(), ...UNLOCKED_SCANS]);

    expect(listPhotoScanIds(html)).toEqual(['first', 'second', 'third']);
    expect(html).toContain('1 earlier scan is not included.');
    expect(html).not.toMatch(/Cyst|Itchy/);
  });

  test('a locked severity has no marker in the chart', async () => {
    const html = await createReport([buildOldScan(), ...UNLOCKED_SCANS]);

    expect(html).toContain(`<path d="" fill="${COLORS.light.severe}" />`);
  });

  test('a locked scan keeps its warning, and nothing else', async () => {
    const oldScan = buildOldScan({ seeProfessional: true, professionalReason: 'It is bleeding.' });

    const html = await createReport([oldScan, ...UNLOCKED_SCANS]);

    expect(html).toContain('The AI suggested professional care:</b> It is bleeding.');
    expect(listPhotoScanIds(html)).not.toContain('old');
    expect(html).not.toMatch(/Cyst|Itchy/);
  });
});
