import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { takeConsoleMessages } from '../support/consoleGuard';
import { renderApp } from '../support/renderApp';
import { enterText, press } from '../support/screenActions';
import { getButton } from '../support/screenQueries';

jest.mock('expo-splash-screen');

const SCANS = [
  { id: 'earlier', bumpId: 'jaw' },
  { id: 'scan', bumpId: 'jaw' },
];

const waitForever = () => new Promise(() => {});

describe.each([
  ['/', 'scanReader', 'listLatestScans', 'Latest scans'],
  ['/history', 'scanReader', 'listHistoryScans', 'Yesterday'],
  ['/chat', 'chat', 'listMessages', 'Ask about your skin'],
  ['/capture', 'capture', 'getDraft', 'Three quick tips'],
  ['/scan/scan', 'scanReader', 'getScan', 'Most likely'],
  ['/bump/jaw', 'scanReader', 'getBumpOverview', 'Severity over time'],
  ['/compare/jaw', 'scanReader', 'getBumpOverview', '1 day apart'],
])('%s', (url, serviceName, methodName, expectedText) => {
  function renderWithFirstRead(read) {
    const beforeLaunch = (app) =>
      jest.spyOn(app[serviceName], methodName).mockImplementationOnce(read);
    return renderApp({ url, scans: SCANS, isSubscriber: true, beforeLaunch });
  }

  test('shows a skeleton while its data loads', async () => {
    await renderWithFirstRead(waitForever);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows a failed read, and recovers with "Try again"', async () => {
    await renderWithFirstRead(() => Promise.reject(new Error('disk I/O error')));
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();

    await press('Try again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('a note that cannot be saved stays in its sheet, with the cause', async () => {
  const { database } = await renderApp({ url: '/scan/scan', scans: SCANS });
  await press(/^Edit note/);
  await enterText('Note', 'Itchy');
  jest.spyOn(database, 'write').mockRejectedValue(new Error('database or disk is full'));

  await press('Save');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Itchy')).toBeOnTheScreen();
});

describe('launch', () => {
  function renderWithOpenFailure(message) {
    const beforeLaunch = ({ database }) =>
      jest.spyOn(database, 'open').mockRejectedValueOnce(new Error(message));
    return renderApp({ scans: SCANS, beforeLaunch });
  }

  test('keeps the splash screen until the data is open', async () => {
    await renderApp({ beforeLaunch: ({ database }) => (database.open = waitForever) });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test.each([
    ['file is not a database', /Don't remove the app/],
    ['database or disk is full', /out of storage/],
  ])('shows the recovery screen for "%s"', async (errorMessage, expectedText) => {
    await renderWithOpenFailure(errorMessage);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('asks for an update when a newer version wrote the database', async () => {
    const beforeLaunch = ({ database }) =>
      database.write((connection) => connection.execAsync('PRAGMA user_version = 999'));

    await renderApp({ beforeLaunch });

    expect(screen.getByText(/saved by a newer version of Dapple/)).toBeOnTheScreen();
  });

  test('opens the untouched data after "Try again"', async () => {
    await renderWithOpenFailure('database is locked');

    await press('Try again');

    expect(screen.getAllByTestId('scan-row')).toHaveLength(SCANS.length);
  });
});

describe('a render error', () => {
  /** A date that cannot be formatted makes Home throw. */
  async function renderCrashedApp() {
    const beforeLaunch = ({ scanReader }) =>
      jest.spyOn(scanReader, 'listLatestScans').mockResolvedValue([{ bump: {}, takenAt: '?' }]);
    const app = await renderApp({ beforeLaunch });
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('Invalid time value')]);
    return app;
  }

  test('shows the error screen', async () => {
    await renderCrashedApp();

    expect(screen.getByText('Your scans are safe on this phone.')).toBeOnTheScreen();
  });

  test('is left with "Try again"', async () => {
    const { scanReader } = await renderCrashedApp();
    scanReader.listLatestScans.mockRestore();

    await press('Try again');

    expect(getButton('Take your first scan')).toBeOnTheScreen();
  });
});
