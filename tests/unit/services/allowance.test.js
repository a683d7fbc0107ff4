import { seedUsage } from '../../support/seedScans';
import {
  advanceTime,
  getRemainingScanCount,
  launchApp,
  selectRows,
  setOnline,
  submitScan,
  waitUntilIdle,
} from '../../support/testApp';

jest.useFakeTimers();

const SUNDAY_EVENING = new Date(2026, 5, 14, 23, 59);

let app;

beforeEach(async () => {
  app = await launchApp({ now: SUNDAY_EVENING });
});

const countScansByStatus = () =>
  selectRows(app, 'SELECT status, count(*) AS scanCount FROM scans GROUP BY status');

describe('ten offline scans by a free user', () => {
  beforeEach(async () => {
    await setOnline(app, false);
    for (let index = 0; index < 10; index += 1) await submitScan(app);
    await setOnline(app, true);
  });

  test('give two analyses and eight waiting scans', async () => {
    expect(await countScansByStatus()).toEqual([
      { status: 'done', scanCount: 2 },
      { status: 'pending', scanCount: 8 },
    ]);
    expect(app.platform.httpClient.requests).toHaveLength(2);
  });

  test('give two more analyses on Monday at 00:00', async () => {
    await advanceTime(app, 60_000);

    expect(await countScansByStatus()).toContainEqual({ status: 'done', scanCount: 4 });
  });

  test('are all analyzed after a purchase', async () => {
    await app.entitlement.purchase();
    await waitUntilIdle();

    expect(await countScansByStatus()).toEqual([{ status: 'done', scanCount: 10 }]);
  });
});

test('a scan is charged to the week in which it completes', async () => {
  await seedUsage(app, 1);
  const release = app.platform.httpClient.holdReply('/analyze');
  await submitScan(app);
  await advanceTime(app, 60_000);
  release();
  await waitUntilIdle();

  expect(await selectRows(app, 'SELECT * FROM usage_counters')).toEqual([
    { week_start: '2026-06-08', scans_used: 1 },
    { week_start: '2026-06-15', scans_used: 1 },
  ]);
});

test('moving the clock forward and back does not reset the week', async () => {
  await seedUsage(app, 2);
  await advanceTime(app, 60_000);
  await submitScan(app);
  app.platform.clock.setNow(SUNDAY_EVENING);

  expect(await getRemainingScanCount(app)).toBe(0);
});

test('a subscriber is not charged', async () => {
  await app.entitlement.purchase();
  await submitScan(app);

  expect(await selectRows(app, 'SELECT * FROM usage_counters')).toEqual([]);
});

test('deleting a scan does not refund it', async () => {
  await app.scanEditor.deleteScan(await submitScan(app));

  expect(await getRemainingScanCount(app)).toBe(1);
});
