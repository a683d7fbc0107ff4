import { screen } from 'expo-router/testing-library';
import { DURATIONS_MS } from '../../utils/theme';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  enterText,
  openLink,
  press,
  pressHardwareBack,
  sendEvent,
} from '../support/screenActions';
import {
  describeOnAndroid,
  getSheetTitle,
  listAnnouncements,
  queryButton,
} from '../support/screenQueries';

async function renderNoteSheet() {
  const app = await renderApp({ url: '/scan/scan', scans: [{ id: 'scan' }] });
  await press(/^Edit note/);
  return app;
}

const pressBackdrop = () =>
  sendEvent(screen.getByTestId('sheet-backdrop', { hidden: true }), 'press');

test('a sheet is announced, and hides its screen from a screen reader', async () => {
  await renderNoteSheet();

  expect(listAnnouncements()).toContain('Edit note');
  expect(queryButton('More actions')).toBeNull();
});

test('the backdrop closes a sheet', async () => {
  await advanceTime(await renderNoteSheet(), DURATIONS_MS.long);

  await pressBackdrop();

  expect(getSheetTitle()).toBeNull();
});

test('the backdrop ignores the second tap of the double tap that opened the sheet', async () => {
  await renderNoteSheet();

  await pressBackdrop();

  expect(getSheetTitle()).toBe('Edit note');
});

test('the backdrop does not discard typed text', async () => {
  await advanceTime(await renderNoteSheet(), DURATIONS_MS.long);
  await enterText('Note', 'Itchy');

  await pressBackdrop();

  expect(screen.getByDisplayValue('Itchy')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  await renderNoteSheet();

  await sendEvent(screen.getByLabelText('Note'), 'accessibilityEscape');

  expect(getSheetTitle()).toBeNull();
});

test('a link to another screen closes a sheet', async () => {
  await renderNoteSheet();

  await openLink('/about/terms');

  expect(getSheetTitle()).toBeNull();
});

describeOnAndroid("Android's back button", () => {
  test('closes the sheet first, and leaves the screen next', async () => {
    await renderNoteSheet();

    await pressHardwareBack();
    expect(getSheetTitle()).toBeNull();
    expect(screen).toHavePathname('/scan/scan');

    await pressHardwareBack();
    expect(screen).toHavePathname('/');
  });

  test('does not discard typed text', async () => {
    await renderNoteSheet();
    await enterText('Note', 'Itchy');

    await pressHardwareBack();

    expect(screen.getByDisplayValue('Itchy')).toBeOnTheScreen();
  });
});
