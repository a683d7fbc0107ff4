import { screen } from 'expo-router/testing-library';
import { takeConsoleMessages } from '../support/consoleGuard';
import { renderApp } from '../support/renderApp';
import { applyChange, enterText, press, selectMenuItem, sendEvent } from '../support/screenActions';
import {
  getButton,
  getViewTreeContent,
  listScanRowLabels,
  queryButton,
} from '../support/screenQueries';

const ADVICE_TITLE = 'Consider seeing a professional';

const buildScan = (severity, overrides) => ({
  bumpId: 'jaw',
  bump: { label: 'Jaw' },
  analysis: { severity },
  ...overrides,
});

const renderBump = (scans = [buildScan('mild')], options) =>
  renderApp({ url: '/bump/jaw', scans, ...options });

const getChart = () => screen.getByRole('img', { name: /^Severity chart/ });

test('the timeline lists the scans with their day numbers, newest first', async () => {
  await renderBump([buildScan('moderate'), buildScan('mild')]);

  expect(listScanRowLabels()).toEqual([
    'Yesterday, Day 1 · Whitehead, Mild',
    '8 Jun, First scan · Whitehead, Moderate',
  ]);
});

test('"Add scan" opens Capture for this bump', async () => {
  await renderBump();

  await press('Add scan');

  expect(screen).toHavePathnameWithParams('/capture?bumpId=jaw');
});

describe('the chart', () => {
  test('has a text alternative', async () => {
    await renderBump([buildScan('severe'), buildScan('mild')]);

    expect(getChart()).toHaveAccessibleName(
      'Severity chart with 2 results. 8 Jun 2026: Severe. 9 Jun 2026: Mild.',
    );
  });

  test('draws its date labels once its width is known', async () => {
    await renderBump([buildScan('severe'), buildScan('mild')]);

    await sendEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 320 } } });

    const labels = getChart().findAllByType('RNSVGTSpan');
    expect(labels.map(({ props }) => props.content)).toEqual(
      expect.arrayContaining(['8 Jun', '9 Jun']),
    );
  });

  test('is explained while the bump has no result', async () => {
    await renderBump([buildScan('mild', { status: 'failed' })]);

    expect(screen.getByText("The chart starts with this bump's first result.")).toBeOnTheScreen();
  });

  test('reveals no locked severity, nor does the trend', async () => {
    await renderBump(['severe', 'mild', 'mild', 'mild'].map((severity) => buildScan(severity)));

    expect(getButton('Unlock 1 earlier result')).toBeOnTheScreen();
    expect(getViewTreeContent()).not.toMatch(/Severe|Improved/);
  });
});

describe('advice to see a professional', () => {
  test('is absent while a recent bump improves', async () => {
    await renderBump([buildScan('moderate'), buildScan('mild')]);

    expect(screen.getByText('Improved')).toBeOnTheScreen();
    expect(screen.queryByText(ADVICE_TITLE)).toBeNull();
  });

  test('appears when the severity worsened', async () => {
    await renderBump([buildScan('mild'), buildScan('moderate')]);

    expect(screen.getByText('This bump looks worse than it did before.')).toBeOnTheScreen();
  });

  test('appears after four weeks, until the bump is marked as healed', async () => {
    await renderBump([buildScan('mild', { takenAt: new Date(2026, 4, 13, 12).toISOString() })]);
    expect(screen.getByText(/^It has been four weeks or more/)).toBeOnTheScreen();

    await selectMenuItem('Mark as healed');

    expect(screen.queryByText(ADVICE_TITLE)).toBeNull();
  });
});

describe('"Compare"', () => {
  test('opens with two results', async () => {
    await renderBump([buildScan('mild'), buildScan('mild')]);

    await press('Compare');

    expect(screen).toHavePathname('/compare/jaw');
  });

  test.each([
    ['analyzed', [buildScan('mild'), buildScan('mild', { status: 'failed' })]],
    ['unlocked', [buildScan('mild'), buildScan('mild'), {}, {}]],
  ])('is disabled and says why without two %s scans', async (condition, scans) => {
    const expectedReason = `Compare needs two ${condition} scans of this bump.`;

    await renderBump(scans);

    expect(getButton('Compare')).toBeDisabled();
    expect(getButton('Compare')).toHaveProp('accessibilityHint', expectedReason);
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('"Rename" changes the name and the body area', async () => {
    await renderBump();

    await selectMenuItem('Rename');
    await enterText('Name it (optional)', 'Collar');
    await press('Neck', 'radio');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Collar' })).toBeOnTheScreen();
    expect(screen.getByText('Neck · Tracked for 1 day')).toBeOnTheScreen();
  });

  test('"Mark as healed" labels the bump and removes its reminder row', async () => {
    await renderBump();

    await selectMenuItem('Mark as healed');

    expect(screen.getByText('Face · Healed')).toBeOnTheScreen();
    expect(queryButton(/^Reminder/)).toBeNull();
  });

  test('"Track again" reopens a healed bump', async () => {
    await renderBump([buildScan('mild', { bump: { label: 'Jaw', archived: true } })]);

    await selectMenuItem('Track again');

    expect(screen.getByText('Face · Tracked for 1 day')).toBeOnTheScreen();
  });

  test('"Delete bump" removes its scans and photos, and goes back', async () => {
    const { fileSystem } = await renderBump([buildScan('mild'), buildScan('mild')]);
    await selectMenuItem('Delete bump');
    expect(screen.getByText(/^Its 2 scans/)).toBeOnTheScreen();

    await press('Delete');

    expect(getButton('Take your first scan')).toBeOnTheScreen();
    expect(fileSystem.files.size).toBe(0);
  });

  test('"Delete bump" also leaves the result from which the bump was opened', async () => {
    await renderBump(undefined, { url: '/history' });
    await press(/^Whitehead/);
    await press(/^View timeline/);

    await selectMenuItem('Delete bump');
    await press('Delete');

    expect(screen).toHavePathname('/history');
  });
});

describe('reminders', () => {
  const WEEKLY_SCANS = [buildScan('mild', { bump: { label: 'Jaw', reminderInterval: 'weekly' } })];
  const denyPermission = ({ notifications }) => (notifications.isPermissionGranted = false);

  test('an interval schedules notifications and shows the next date', async () => {
    const { notifications } = await renderBump();

    await press('Reminder, Off');
    await press('Weekly', 'radio');

    expect(getButton('Reminder, Weekly · Next on 16 Jun')).toBeOnTheScreen();
    expect(notifications.scheduled.size).toBeGreaterThan(0);
  });

  test('"Off" cancels the notifications', async () => {
    const { notifications } = await renderBump(WEEKLY_SCANS);

    await press(/^Reminder/);
    await press('Off', 'radio');

    expect(notifications.scheduled.size).toBe(0);
  });

  test('a denied permission is explained, and the reminder stays off', async () => {
    await renderBump(undefined, { beforeLaunch: denyPermission });

    await press('Reminder, Off');
    await press('Weekly', 'radio');
    expect(getButton('Open Settings')).toBeOnTheScreen();

    await press('Close');
    expect(getButton('Reminder, Off')).toBeOnTheScreen();
  });

  test('a permission that was withdrawn later is shown on the row', async () => {
    await renderBump(WEEKLY_SCANS, { beforeLaunch: denyPermission });

    expect(getButton('Reminder, Weekly · Notifications are off')).toBeOnTheScreen();
  });

  test('a tapped notification opens its bump', async () => {
    const { notifications } = await renderBump(WEEKLY_SCANS, { url: '/' });

    await applyChange(() => notifications.emitTap('jaw'));

    expect(screen).toHavePathname('/bump/jaw');
  });
});

describe('"Report for a doctor"', () => {
  test('shares a PDF', async () => {
    const { sharing } = await renderBump();

    await press(/^Report for a doctor/);

    expect(sharing.sharedFiles).toMatchObject([{ extension: 'pdf' }]);
  });

  test('is busy while the PDF is printed', async () => {
    const { printer } = await renderBump();
    printer.printToFile = () => new Promise(() => {});

    await press(/^Report for a doctor/);

    expect(getButton('Report for a doctor, Preparing the PDF…')).toBeBusy();
  });

  test('shows a failure of the printer', async () => {
    const { printer } = await renderBump();
    printer.printToFile = () => Promise.reject(new Error('Printing failed'));

    await press(/^Report for a doctor/);

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('Printing failed')]);
  });
});
