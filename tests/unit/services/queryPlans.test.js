import { SEVERITIES } from '../../../domain/severity';
import { seedScans } from '../../support/seedScans';
import { FIRST_PAGE, launchApp } from '../../support/testApp';

jest.useFakeTimers();

const FULL_SCAN_PATTERN = /^SCAN \w+$/m;

/** Runs `read(app)`, and resolves with the plans of its list queries, one step per line. */
async function explainQueries({ isSubscriber }, read) {
  const app = await launchApp({ isSubscriber });
  await seedScans(app, Array(4).fill({ bumpId: 'chin' }));
  const connection = await app.platform.openConnection();
  const spy = jest.spyOn(connection, 'getAllAsync');
  await read(app);

  const steps = [];
  for (const [sql, parameters] of [...spy.mock.calls]) {
    steps.push(...(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }
  return steps.map(({ detail }) => detail).join('\n');
}

describe.each([{ isSubscriber: true }, { isSubscriber: false }])('with %j', (user) => {
  test.each([
    ['latest scans', (app) => app.scanReader.listLatestScans(FIRST_PAGE)],
    ['analyzed scans', (app) => app.scanReader.listAnalyzedScans(FIRST_PAGE)],
    ['bumps', (app) => app.scanReader.listBumps(FIRST_PAGE)],
    ["a bump's scans", (app) => app.scanReader.listBumpScans('chin', FIRST_PAGE)],
    ['History', (app) => app.scanReader.listHistoryScans(null, FIRST_PAGE)],
    ['chat messages', (app) => app.chat.listMessages(FIRST_PAGE)],
  ])('a page of %s is read in index order', async (_, read) => {
    const plan = await explainQueries(user, read);

    expect(plan).toContain('USING INDEX');
    expect(plan).not.toContain('TEMP B-TREE');
    expect(plan).not.toMatch(FULL_SCAN_PATTERN);
  });
});

test.each(SEVERITIES)("a subscriber's %s filter visits matching rows only", async (severity) => {
  const plan = await explainQueries({ isSubscriber: true }, (app) =>
    app.scanReader.listHistoryScans(severity, FIRST_PAGE),
  );

  expect(plan).toContain(`bumps_with_${severity}`);
  expect(plan).toContain('scans_by_severity (bump_id=? AND severity=?)');
  expect(plan).not.toContain('TEMP B-TREE');
});

test.each([
  ['filter', (app) => app.scanReader.listHistoryScans('mild', FIRST_PAGE)],
  ['overview', (app) => app.scanReader.getBumpOverview('chin')],
])("a free user's %s looks up the unlocked scans by ID", async (_, read) => {
  const plan = await explainQueries({ isSubscriber: false }, read);

  expect(plan).not.toMatch(/SCAN (bumps|scans)|bump_id=/);
});
