import { screen } from 'expo-router/testing-library';
import { UNDECODABLE_CONTENT } from '../support/fakeMedia';
import { renderApp } from '../support/renderApp';
import { enterText, press, pressHardwareBack, pressTwice } from '../support/screenActions';
import { describeOnAndroid, getButton, getSheetTitle, queryButton } from '../support/screenQueries';

const JAW_SCAN = { bumpId: 'jaw', bump: { label: 'Jaw' } };

async function renderPreview(options) {
  const app = await renderApp({ url: '/capture', ...options });
  await press('Library');
  return app;
}

const getCheckedRadio = (name) => screen.getByRole('radio', { name, checked: true });

describe('choosing a photo', () => {
  test('a first scan shows the photo tips', async () => {
    await renderApp({ url: '/capture' });

    expect(screen.getByText('Three quick tips')).toBeOnTheScreen();
  });

  test.each(['Camera', 'Library'])('a photo from "%s" opens the preview', async (buttonName) => {
    await renderApp({ url: '/capture' });

    await press(buttonName);

    expect(screen.getByLabelText('Photo of the bump')).toBeOnTheScreen();
    expect(getButton('Analyze')).toBeEnabled();
  });

  test('a cancelled picker leaves the first step open', async () => {
    await renderPreview({ beforeLaunch: ({ mediaPicker }) => (mediaPicker.photo = null) });

    expect(screen.getByText('Three quick tips')).toBeOnTheScreen();
  });

  test.each([
    ['Camera', 'Camera access is off'],
    ['Library', 'Photo access is off'],
  ])('"%s" without permission explains and opens Settings', async (buttonName, expectedTitle) => {
    const app = await renderApp({ url: '/capture' });
    app.mediaPicker.permissions = { camera: false, library: false };

    await press(buttonName);
    await press('Open Settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(app.linking.settingsOpenCount).toBe(1);
  });

  test('an undecodable file gets a message that names the cause', async () => {
    await renderPreview({
      beforeLaunch: ({ mediaPicker }) => (mediaPicker.photo = { content: UNDECODABLE_CONTENT }),
    });

    expect(screen.getByText(/The file is damaged/)).toBeOnTheScreen();
  });

  test('a full disk gets a message that names the cause', async () => {
    await renderPreview({ beforeLaunch: ({ fileSystem }) => (fileSystem.freeBytes = 0) });

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test("shows a library photo's own date", async () => {
    const photo = { content: 'photo', exif: { DateTimeOriginal: '2026:06:01 09:30:00' } };

    await renderPreview({ beforeLaunch: ({ mediaPicker }) => (mediaPicker.photo = photo) });

    expect(screen.getByText('1 Jun, 9:30 am')).toBeOnTheScreen();
  });

  test('"Analyze" starts a bump with the entered name and body area', async () => {
    const app = await renderPreview();
    await enterText('Name it (optional)', 'Elbow');
    await press('Arm', 'radio');

    await press('Analyze');

    expect(await app.scanReader.listBumps({ offset: 0, limit: 5 })).toMatchObject([
      { label: 'Elbow', bodyArea: 'arm', scanCount: 1 },
    ]);
  });

  test('"Analyze" adds the scan to the selected bump', async () => {
    await renderPreview({ scans: [JAW_SCAN] });
    await press('Jaw', 'radio');

    await press('Analyze');

    expect(screen.getByText('Jaw · 2 scans')).toBeOnTheScreen();
  });

  test('"More…" selects a bump that has no chip', async () => {
    await renderPreview({ scans: [JAW_SCAN, {}, {}, {}, {}] });

    await press('More…');
    await press(/^Jaw/, 'radio');

    expect(getCheckedRadio('Jaw')).toBeOnTheScreen();
  });

  test('a double tap on "Analyze" sends one request and shows no error', async () => {
    const app = await renderPreview();

    await pressTwice('Analyze');

    expect(app.httpClient.listBodies('/analyze')).toHaveLength(1);
    expect(screen.queryByText(/no longer on this phone/)).toBeNull();
  });

  test('"Rotate the photo" replaces the photo with a turned copy', async () => {
    const { fileSystem, imageProcessor } = await renderPreview();

    await press('Rotate the photo');

    const { uri } = screen.getByLabelText('Photo of the bump').props.source;
    expect(imageProcessor.encodeCalls.at(-1)).toMatchObject({ rotationDegrees: 90 });
    expect([...fileSystem.files.keys()]).toEqual([uri]);
  });

  test('"Analyze" is disabled while the photo is rotated', async () => {
    const { imageProcessor } = await renderPreview();
    imageProcessor.encodeJpeg = () => new Promise(() => {});

    await press('Rotate the photo');

    expect(getButton('Analyze')).toBeDisabled();
  });

  test('"Retake" keeps the entered name', async () => {
    await renderPreview();
    await enterText('Name it (optional)', 'Elbow');

    await press('Retake');
    await press('Library');

    expect(screen.getByDisplayValue('Elbow')).toBeOnTheScreen();
  });

  test('a reported fever raises the urgent banner before any analysis', async () => {
    await renderPreview({ isOnline: false });

    await press(/^Any warning signs/);
    await press('Fever', 'checkbox');
    await press('Save');

    expect(screen.getByText('Get medical care today')).toBeOnTheScreen();
  });

  test('"Close" discards the photo after a confirmation', async () => {
    const app = await renderPreview();

    await press('Close');
    await press('Discard');

    expect(screen).toHavePathname('/');
    expect(app.fileSystem.files.size).toBe(0);
  });
});

describe('at the weekly limit', () => {
  test('"Analyze" opens the Paywall and sends nothing', async () => {
    const app = await renderPreview({ usedScanCount: 2 });

    await press('Analyze');

    expect(screen).toHavePathname('/paywall');
    expect(app.httpClient.requests).toEqual([]);
  });

  test('after closing the Paywall, the photo can be saved without analysis', async () => {
    await renderPreview({ usedScanCount: 2 });
    await press('Analyze');
    await press('Close');

    await press('Save photo without analysis');

    expect(screen.getByText('Saved without analysis')).toBeOnTheScreen();
  });

  test('subscribing continues the analysis', async () => {
    await renderPreview({ usedScanCount: 2 });
    await press('Analyze');

    await press('Subscribe');

    expect(screen.getByRole('heading', { name: 'Whitehead' })).toBeOnTheScreen();
  });
});

describeOnAndroid('on Android', () => {
  test('the back button asks before it discards the preview', async () => {
    await renderPreview();

    await pressHardwareBack();

    expect(getSheetTitle()).toBe('Discard this photo?');
  });

  test('a second press of the back button keeps the preview', async () => {
    await renderPreview();

    await pressHardwareBack();
    await pressHardwareBack();

    expect(getButton('Analyze')).toBeOnTheScreen();
  });

  test('the back button leaves the Paywall without asking about the preview', async () => {
    await renderPreview({ usedScanCount: 2 });
    await press('Analyze');

    await pressHardwareBack();

    expect(screen).toHavePathname('/capture');
    expect(getSheetTitle()).toBeNull();
  });

  test('a photo that was taken while the app was destroyed opens in the preview', async () => {
    await renderApp({
      scans: [JAW_SCAN],
      appState: { pendingCapture: { bumpId: 'jaw' } },
      beforeLaunch: ({ mediaPicker }) => (mediaPicker.pendingPhoto = { content: 'photo' }),
    });

    expect(getButton('Analyze')).toBeOnTheScreen();
    expect(getCheckedRadio('Jaw')).toBeOnTheScreen();
  });

  test('a camera that was cancelled while the app was destroyed leads to Home', async () => {
    await renderApp({ appState: { pendingCapture: { bumpId: null } } });

    expect(screen).toHavePathname('/');
    expect(queryButton('Analyze')).toBeNull();
  });
});
