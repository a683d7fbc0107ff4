import { screen } from 'expo-router/testing-library';
import { SOURCES } from '../../config/sources';
import { renderApp } from '../support/renderApp';
import { applyChange, enterText, press, pressTab } from '../support/screenActions';
import {
  getButton,
  getSheetTitle,
  listAnnouncements,
  listScanRowLabels,
  queryButton,
} from '../support/screenQueries';

const renderSettings = (options) => renderApp({ url: '/settings', scans: [{}, {}], ...options });

async function exportData() {
  await press(/^Export data/);
  await press('Export');
}

async function importFile({ documentPicker }, fileBytes) {
  documentPicker.fileBytes = fileBytes;
  await press('Import data');
  await press('Choose file');
}

async function deleteAllData() {
  await press('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await press('Delete');
}

describe('subscription', () => {
  test('a free user can upgrade', async () => {
    await renderSettings();

    await press('Upgrade');

    expect(screen).toHavePathname('/paywall');
  });

  test('"Restore purchases" makes the status active', async () => {
    const { billing } = await renderSettings();
    await applyChange(() => billing.setState({ subscription: 'restorable' }));

    await press('Restore purchases');

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(queryButton('Upgrade')).toBeNull();
  });

  test('"Manage subscription" opens the page of the store', async () => {
    const { billing, linking } = await renderSettings({ isSubscriber: true });

    await press('Manage subscription');

    expect(linking.openedUrls).toEqual([billing.getManagementUrl()]);
  });
});

describe('about', () => {
  test.each([
    ['How it works', 'It is less accurate on darker skin'],
    ['Disclaimer', 'For learning, not diagnosis'],
    ['Privacy', 'What stays on this phone'],
    ['Terms', 'No guarantee'],
  ])('"%s" includes "%s"', async (buttonName, expectedText) => {
    await renderSettings();

    await press(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a source opens its page', async () => {
    const [{ title, url }] = SOURCES;
    const { linking } = await renderSettings({ url: '/about/method' });

    await press(title, 'link');

    expect(linking.openedUrls).toEqual([url]);
  });
});

describe('"Delete all data"', () => {
  test('stays disabled until the user types DELETE', async () => {
    await renderSettings();
    await press('Delete all data');

    await enterText('Type DELETE to confirm', 'delete');

    expect(getButton('Delete')).toBeDisabled();
  });

  test('removes every photo and empties History', async () => {
    const { fileSystem } = await renderSettings();

    await deleteAllData();
    await pressTab('History');

    expect(screen.getByText('No scans yet')).toBeOnTheScreen();
    expect(fileSystem.files.size).toBe(0);
  });

  test('does not refund the allowance', async () => {
    await renderSettings({ usedScanCount: 2 });

    await deleteAllData();
    await pressTab('Home');

    expect(screen.getByText('No free scans left this week')).toBeOnTheScreen();
  });
});

describe('export', () => {
  /** Stops the export at its first file. Returns the function that lets it continue. */
  function holdExport({ fileSystem }) {
    const { openWriter } = fileSystem;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    fileSystem.openWriter = (uri) => released.then(() => openWriter(uri));
    return release;
  }

  test('warns that the file holds private photos before it is shared', async () => {
    const { sharing } = await renderSettings();

    await press(/^Export data/);

    expect(screen.getByText('This file holds your private photos')).toBeOnTheScreen();
    expect(sharing.sharedFiles).toEqual([]);
  });

  test('shows its progress, then shares a zip and closes', async () => {
    const app = await renderSettings();
    const release = holdExport(app);
    await exportData();
    expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();

    await applyChange(release);

    expect(app.sharing.sharedFiles).toMatchObject([{ extension: 'zip' }]);
    expect(getSheetTitle()).toBeNull();
  });

  test('shares nothing after "Cancel"', async () => {
    const app = await renderSettings();
    const release = holdExport(app);
    await exportData();

    await press('Cancel');
    await applyChange(release);

    expect(app.sharing.sharedFiles).toEqual([]);
  });

  test('names a full disk', async () => {
    const { fileSystem } = await renderSettings();
    fileSystem.freeBytes = 0;

    await exportData();

    expect(screen.getByText("Couldn't export")).toBeOnTheScreen();
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function renderAfterExport() {
    const app = await renderSettings();
    await exportData();
    return { app, exportBytes: app.sharing.sharedFiles[0].bytes };
  }

  test('restores exported scans after "Delete all data"', async () => {
    const { app, exportBytes } = await renderAfterExport();
    await deleteAllData();

    await importFile(app, exportBytes);
    await pressTab('History');

    expect(screen.getByText('Imported 2 scans')).toBeOnTheScreen();
    expect(listScanRowLabels()).toHaveLength(2);
  });

  test('says when the file holds nothing new', async () => {
    const { app, exportBytes } = await renderAfterExport();

    await importFile(app, exportBytes);

    expect(screen.getByText('Everything in that file is already here.')).toBeOnTheScreen();
  });

  test('names a truncated file', async () => {
    const { app, exportBytes } = await renderAfterExport();

    await importFile(app, exportBytes.subarray(0, 200));

    expect(screen.getByText(/^This file is incomplete/)).toBeOnTheScreen();
  });

  test('names a foreign file', async () => {
    await importFile(await renderSettings(), Buffer.from('A text file, which is not a zip.'));

    expect(screen.getByText(/^This file isn't a Dapple export/)).toBeOnTheScreen();
  });

  test('announces a failure', async () => {
    await importFile(await renderSettings(), Buffer.from('A text file, which is not a zip.'));

    expect(listAnnouncements().join()).toContain('Nothing was imported');
  });

  test('stays ready when the picker is cancelled', async () => {
    await importFile(await renderSettings(), null);

    expect(getButton('Choose file')).not.toBeBusy();
    expect(screen.queryByText('Nothing was imported')).toBeNull();
  });
});
