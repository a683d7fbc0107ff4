import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import { advanceTime, openLink, press } from '../support/screenActions';
import { getViewTreeContent, listScanRowLabels } from '../support/screenQueries';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('disclaimer gate', () => {
  const appState = { disclaimerAcceptedAt: null };

  test('the first launch shows the disclaimer and no tabs', async () => {
    await renderApp({ appState });

    expect(screen.getByText('For learning, not diagnosis')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Home')).toBeNull();
  });

  test('"I understand" stores the acceptance and opens Home', async () => {
    const app = await renderApp({ appState });

    await press('I understand');

    expect(screen.getByText('How is your skin today?')).toBeOnTheScreen();
    expect(app.appState.store.getState().disclaimerAcceptedAt).toBe(
      app.clock.getNow().toISOString(),
    );
  });

  test.each([
    '/history',
    '/capture',
    '/camera',
    '/analyzing/scan',
    '/scan/scan',
    '/photo/scan',
    '/bump/bump',
    '/compare/bump',
    '/paywall',
    '/about/terms',
    '/unknown',
  ])('a launch from the link %s shows the disclaimer', async (url) => {
    await renderApp({ url, appState, scans: [{ id: 'scan', bumpId: 'bump' }] });

    expect(screen.getByText('I understand')).toBeOnTheScreen();
    expect(getViewTreeContent()).not.toContain('Whitehead');
  });

  test('a link that arrives while the disclaimer is open does not pass it', async () => {
    await renderApp({ appState });

    await openLink('/history');

    expect(screen).toHavePathname('/disclaimer');
  });
});

describe('links', () => {
  test.each([
    '/analyzing/deleted',
    '/scan/deleted',
    '/photo/deleted',
    '/bump/deleted',
    '/compare/deleted',
    '/about/unknown',
    '/unknown',
  ])('%s has no record and offers the way to Home', async (url) => {
    await renderApp({ url });
    expect(screen.getByText("This isn't here anymore")).toBeOnTheScreen();

    await press('Go to Home');

    expect(screen).toHavePathname('/');
  });

  test('"Back" leads to Home from a screen that a link launched', async () => {
    await renderApp({ url: '/scan/scan', scans: [{ id: 'scan' }] });

    await press('Back');

    expect(screen).toHavePathname('/');
  });
});

describe('Home', () => {
  test.each(['New scan', 'Take your first scan'])('"%s" opens Capture', async (buttonName) => {
    await renderApp();

    await press(buttonName);

    expect(screen).toHavePathname('/capture');
  });

  test.each([
    [0, '2 free scans left this week'],
    [1, '1 free scan left this week'],
    [2, 'No free scans left this week'],
  ])('after %i scans the counter reads "%s"', async (usedScanCount, expectedText) => {
    await renderApp({ usedScanCount });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the counter resets at midnight on Monday while Home is open', async () => {
    const sundayNoon = new Date(2026, 5, 14, 12);
    const app = await renderApp({ now: sundayNoon, usedScanCount: 2 });

    await advanceTime(app, DAY_MS / 2);

    expect(screen.getByText('2 free scans left this week')).toBeOnTheScreen();
    expect(screen.getByText('Monday 15 June')).toBeOnTheScreen();
  });

  test('a subscriber has no counter', async () => {
    await renderApp({ isSubscriber: true });

    expect(screen.getByText('How is your skin today?')).toBeOnTheScreen();
    expect(screen.queryByText(/left this week/)).toBeNull();
  });

  test('lists the three latest scans, newest first', async () => {
    await renderApp({
      scans: [
        { analysis: { bumpType: 'Wart' } },
        { analysis: { bumpType: 'Cyst', severity: 'severe' }, bump: { label: 'Jaw' } },
        { analysis: { bumpType: 'Papule', severity: 'moderate' } },
        { status: 'failed', failureReason: 'skipped', bump: { bodyArea: 'arm' } },
      ],
    });

    expect(listScanRowLabels()).toEqual([
      'Saved photo, Arm · Yesterday, No result',
      'Papule, Face · 8 Jun, Moderate',
      'Cyst, Jaw · 7 Jun, Severe',
    ]);
  });

  test('a scan opens its result', async () => {
    await renderApp({ scans: [{ id: 'scan' }] });

    await press(/^Whitehead/);

    expect(screen).toHavePathname('/scan/scan');
  });

  test('lists only the bumps whose reminder is due, and opens one', async () => {
    const takenAt = new Date(2026, 5, 6, 12).toISOString();
    await renderApp({
      scans: [
        { takenAt, bumpId: 'due', bump: { label: 'Jaw', reminderInterval: 'every_3_days' } },
        { takenAt, bump: { label: 'Elbow', reminderInterval: 'weekly' } },
      ],
    });
    expect(screen.getAllByText(/^Last scan/)).toHaveLength(1);

    await press('Jaw, Last scan 6 Jun');

    expect(screen).toHavePathname('/bump/due');
  });
});
