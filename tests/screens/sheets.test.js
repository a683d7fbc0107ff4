import { screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { Sheet } from '../../components/sheets/Sheet';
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

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp({ url: '/chat', isSubscriber: true });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await press('Attach a scan');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the backdrop closes a sheet', async () => {
  await renderNoteSheet();

  await pressBackdrop();

  expect(getSheetTitle()).toBeNull();
});

test('a sheet is covered against a double tap only while it appears', async () => {
  const app = await renderNoteSheet();
  const guard = screen.UNSAFE_getByType(Sheet).findByType(DoubleTapGuard);
  expect(guard.children).toHaveLength(1);

  await advanceTime(app, DURATIONS_MS.long);

  expect(guard.children).toEqual([]);
});

test('the backdrop does not discard typed text', async () => {
  await renderNoteSheet();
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
