import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import {
  loadImages,
  performAccessibilityAction,
  press,
  sendEvent,
  setBillingState,
  swipeLeft,
} from '../support/screenActions';
import {
  getButton,
  getSheetTitle,
  getViewTreeContent,
  listScanRowLabels,
} from '../support/screenQueries';

const WARNING_REASON = 'It appears to be bleeding.';

/** For a free user, the cyst is locked. */
const SCANS = [
  {
    id: 'cyst',
    bumpId: 'jaw',
    bump: { label: 'Jaw' },
    analysis: {
      bumpType: 'Cyst',
      severity: 'severe',
      seeProfessional: true,
      professionalReason: WARNING_REASON,
    },
  },
  { id: 'wart', bump: { bodyArea: 'arm' }, analysis: { bumpType: 'Wart' } },
  { bumpId: 'jaw', analysis: { bumpType: 'Papule', severity: 'moderate' } },
  { bumpId: 'jaw', analysis: { bumpType: 'Whitehead' } },
];

const renderHistory = (options) => renderApp({ url: '/history', scans: SCANS, ...options });

test('without scans it reads "No scans yet" and has no filter', async () => {
  await renderHistory({ scans: [] });

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('groups the scans by bump, newest first', async () => {
  await renderHistory({ isSubscriber: true });

  expect(listScanRowLabels()).toEqual([
    'Whitehead, Yesterday, Mild',
    'Papule, 8 Jun, Moderate',
    'Cyst, 6 Jun, Severe',
    'Wart, 7 Jun, Mild',
  ]);
});

test('a heading opens its bump', async () => {
  await renderHistory();

  await press('Jaw, Face · 3 scans');

  expect(screen).toHavePathname('/bump/jaw');
});

test.each([
  ['Pending', { status: 'pending' }, { isOnline: false }],
  ['Waiting', { status: 'pending' }, { usedScanCount: 2 }],
  ['No result', { status: 'failed', failureReason: 'timeout' }, {}],
])('a row reads "%s" for the scan %j under %j', async (expectedStatus, scan, options) => {
  await renderHistory({ scans: [scan], ...options });

  expect(listScanRowLabels()).toEqual([`Saved photo, Yesterday, ${expectedStatus}`]);
});

test('a missing photo file shows the placeholder in its row only', async () => {
  const app = await renderHistory({ isSubscriber: true });
  app.fileSystem.files.delete(app.photoStore.getUri('cyst.jpg'));

  await loadImages(app);

  expect(screen.getAllByTestId('photo-placeholder')).toHaveLength(1);
});

test('the end of the list loads the scans beyond the first page', async () => {
  const scans = Array(25).fill({ bumpId: 'jaw' });
  await renderHistory({ scans, isSubscriber: true });

  await sendEvent(screen.getAllByTestId('scan-row')[0], 'endReached');

  expect(listScanRowLabels()).toHaveLength(scans.length);
});

describe('the severity filter', () => {
  test('lists only the matching scans', async () => {
    await renderHistory({ isSubscriber: true });

    await press('Severe', 'radio');

    expect(listScanRowLabels()).toEqual(['Cyst, 6 Jun, Severe']);
  });

  test('does not match a locked scan, and says so', async () => {
    await renderHistory();

    await press('Severe', 'radio');

    expect(listScanRowLabels()).toEqual([]);
    expect(screen.getByText(/Locked scans aren't searched/)).toBeOnTheScreen();
  });

  test('is cleared by "Show all scans"', async () => {
    await renderHistory();
    await press('Severe', 'radio');

    await press('Show all scans');

    expect(listScanRowLabels()).toHaveLength(SCANS.length);
  });
});

describe('a locked row', () => {
  test('has no type, severity or photo in the view tree', async () => {
    await renderHistory();

    expect(listScanRowLabels()).toContain('Earlier scan, 6 Jun, Unlock');
    expect(getViewTreeContent()).not.toMatch(/cyst/i);
  });

  test('keeps its warning readable', async () => {
    await renderHistory();

    await press('Show warning');

    expect(screen.getByText(WARNING_REASON)).toBeOnTheScreen();
  });

  test('opens its result after subscribing', async () => {
    await renderHistory();

    await press(/^Earlier scan/);
    await press('Subscribe');

    expect(screen.getByRole('heading', { name: 'Cyst' })).toBeOnTheScreen();
  });

  test('returns when the subscription expires', async () => {
    const app = await renderHistory({ isSubscriber: true });

    await setBillingState(app, { subscription: 'expired' });

    expect(listScanRowLabels()).toContain('Earlier scan, 6 Jun, Unlock');
    expect(getViewTreeContent()).not.toMatch(/cyst/i);
  });
});

describe('deleting a scan', () => {
  test('a swipe asks for a confirmation', async () => {
    await renderHistory();

    await swipeLeft('wart', 80);

    expect(getSheetTitle()).toBe('Delete this scan?');
  });

  test('a short swipe asks nothing', async () => {
    await renderHistory();

    await swipeLeft('wart', 20);

    expect(getSheetTitle()).toBeNull();
  });

  test('"Cancel" keeps the scan', async () => {
    await renderHistory();
    await swipeLeft('wart', 80);

    await press('Cancel');

    expect(getButton(/^Wart/)).toBeOnTheScreen();
  });

  test('a screen reader has a "Delete" action, also on a locked row', async () => {
    await renderHistory();
    const row = getButton(/^Earlier scan/);
    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);

    await performAccessibilityAction(row, 'delete');
    await press('Delete');

    expect(listScanRowLabels()).toEqual([
      'Whitehead, Yesterday, Mild',
      'Papule, 8 Jun, Moderate',
      'Wart, 7 Jun, Mild',
    ]);
  });

  test("a bump's last scan takes the bump with it", async () => {
    await renderHistory();

    await performAccessibilityAction(getButton(/^Wart/), 'delete');
    await press('Delete');

    expect(screen.getByText('1 bump · 3 scans')).toBeOnTheScreen();
  });
});
