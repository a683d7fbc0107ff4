import { buildAnalysis } from '../../fixtures/analysis';
import { seedScans } from '../../support/seedScans';
import { FIRST_PAGE, launchApp, submitScan, waitUntilIdle } from '../../support/testApp';

jest.useFakeTimers();

let app;

const getIds = (records) => records.map(({ id }) => id);
const listHistoryIds = async (severity = null, page = FIRST_PAGE) =>
  getIds(await app.scanReader.listHistoryScans(severity, page));

describe('for a free user with four results', () => {
  beforeEach(async () => {
    app = await launchApp();
    const lockedAnalysis = { severity: 'severe', bumpType: 'SECRET', summary: 'SECRET' };
    await seedScans(app, [
      { id: 'locked', bumpId: 'chin', note: 'SECRET', analysis: lockedAnalysis },
      { id: 'first', bumpId: 'chin', analysis: { causes: ['SECRET'] } },
      { id: 'second', bumpId: 'arm', analysis: { severity: 'moderate' } },
      { id: 'third', bumpId: 'chin', analysis: { healingTimeline: 'SECRET' } },
    ]);
  });

  async function listLockedIds() {
    const scans = await app.scanReader.listLatestScans(FIRST_PAGE);
    return getIds(scans.filter(({ isLocked }) => isLocked));
  }

  test.each([
    ['getScan', ['locked']],
    ['listLatestScans', [FIRST_PAGE]],
    ['listAnalyzedScans', [FIRST_PAGE]],
    ['listBumpScans', ['chin', FIRST_PAGE]],
    ['listHistoryScans', [null, FIRST_PAGE]],
    ['listBumps', [FIRST_PAGE]],
    ['getBumpOverview', ['chin']],
  ])('%s returns no locked text, severity or photo', async (method, args) => {
    const json = JSON.stringify(await app.scanReader[method](...args));

    expect(json).toContain('chin');
    expect(json).not.toMatch(/SECRET|severe|locked\.jpg/);
  });

  test.each([
    ['mild', ['third', 'first']],
    ['moderate', ['second']],
    ['severe', []],
  ])('the %s filter matches unlocked scans only', async (severity, expectedIds) => {
    expect(await listHistoryIds(severity)).toEqual(expectedIds);
  });

  test('the overview charts the unlocked results and counts the others', async () => {
    const { points, lockedResultCount } = await app.scanReader.getBumpOverview('chin');

    expect(getIds(points)).toEqual(['first', 'third']);
    expect(lockedResultCount).toBe(1);
  });

  test('a failed scan hides no result', async () => {
    await submitScan(app, { shouldAnalyze: false });

    expect(await listLockedIds()).toEqual(['locked']);
  });

  test('a new result locks the oldest of the three', async () => {
    await submitScan(app);

    expect(await listLockedIds()).toEqual(['first', 'locked']);
  });

  test('the result for an old scan is unlocked', async () => {
    await seedScans(app, [{ id: 'old', status: 'pending', takenAt: '2025-01-01T00:00:00.000Z' }]);
    await app.analysisQueue.run();

    expect(await listLockedIds()).toEqual(['first', 'locked']);
  });

  test('a new result is unlocked after the clock has moved back', async () => {
    app.platform.clock.setNow('2026-01-01T12:00Z');

    expect((await app.scanReader.getScan(await submitScan(app))).isLocked).toBe(false);
  });

  test('a locked scan can be deleted', async () => {
    await app.scanEditor.deleteScan('locked');

    expect(await app.scanReader.getScan('locked')).toBeNull();
  });

  test('a purchase unlocks everything', async () => {
    await app.entitlement.purchase();

    expect(await listLockedIds()).toEqual([]);
  });

  test('an expiry locks again without deleting', async () => {
    await app.entitlement.purchase();
    app.platform.billing.setState({ subscription: 'expired' });
    await waitUntilIdle();

    expect(await listLockedIds()).toEqual(['locked']);
  });

  test('a bump with only locked photos has no overlay', async () => {
    await app.scanEditor.moveScanToNewBump('locked', { bodyArea: 'leg' });
    const { bumpId } = await app.scanReader.getScan('locked');

    expect(await app.scanReader.getOverlayPhotoUri(bumpId)).toBeNull();
  });
});

describe('for a subscriber', () => {
  beforeEach(async () => {
    app = await launchApp({ isSubscriber: true });
    await seedScans(app, [
      { id: 'chin-1', bumpId: 'chin', analysis: { severity: 'severe' } },
      { id: 'arm-1', bumpId: 'arm', analysis: { severity: 'severe' } },
      { id: 'arm-2', bumpId: 'arm', status: 'failed' },
      { id: 'chin-2', bumpId: 'chin' },
      { id: 'leg-1', bumpId: 'leg', bump: { archived: true } },
    ]);
  });

  test('History groups scans by bump, newest first, with archived bumps last', async () => {
    expect(await listHistoryIds()).toEqual(['chin-2', 'chin-1', 'arm-2', 'arm-1', 'leg-1']);
  });

  test('a later page continues the order', async () => {
    expect(await listHistoryIds(null, { offset: 1, limit: 2 })).toEqual(['chin-1', 'arm-2']);
  });

  test('the severity filter keeps the order', async () => {
    expect(await listHistoryIds('severe')).toEqual(['chin-1', 'arm-1']);
  });

  test('the overview charts the analyzed scans only', async () => {
    expect(await app.scanReader.getBumpOverview('arm')).toMatchObject({
      points: [{ id: 'arm-1', severity: 'severe' }],
      lockedResultCount: 0,
    });
  });

  test('the overlay is the latest photo that shows skin', async () => {
    app.platform.httpClient.queueReply('/analyze', { data: buildAnalysis({ notSkin: true }) });
    await submitScan(app, { bumpId: 'chin' });

    expect(await app.scanReader.getOverlayPhotoUri('chin')).toMatch(/chin-2\.jpg$/);
  });

  test.each(['getScan', 'getBump', 'getBumpOverview'])(
    '%s returns null for an unknown ID',
    async (method) => {
      expect(await app.scanReader[method]('unknown')).toBeNull();
    },
  );
});
