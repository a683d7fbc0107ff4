import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { UNDECODABLE_CONTENT } from '../support/fakeMedia';
import { renderApp } from '../support/renderApp';
import { press, pressTab } from '../support/screenActions';
import { TAB_ROLE, listAnnouncements } from '../support/screenQueries';

const MIN_TOUCH_TARGET = 44;

/** For a free user, the first is locked. */
const SCANS = [
  { bumpId: 'jaw', analysis: { seeProfessional: true } },
  { bumpId: 'jaw' },
  { bumpId: 'jaw' },
  { bumpId: 'jaw', id: 'scan' },
  { bumpId: 'jaw', id: 'failed', status: 'failed', failureReason: 'timeout' },
];

/** Returns the native views that respond to a press and that a screen reader can reach. */
function listPressables() {
  return screen.UNSAFE_root.findAll(
    (node) =>
      typeof node.type === 'string' && node.props.onClick && !isHiddenFromAccessibility(node),
  );
}

function describePressable({ props }) {
  const { minWidth, minHeight } = StyleSheet.flatten(props.style);
  return {
    role: props.role,
    label: props.accessibilityLabel,
    isLargeEnough: minHeight >= MIN_TOUCH_TARGET && !(minWidth < MIN_TOUCH_TARGET),
  };
}

test.each([
  { url: '/', options: { appState: { disclaimerAcceptedAt: null } }, name: 'the disclaimer' },
  { url: '/', name: 'Home' },
  { url: '/history', name: 'History' },
  { url: '/settings', name: 'Settings' },
  { url: '/settings', buttonNames: ['Delete all data'], name: 'a confirmation' },
  {
    url: '/chat',
    options: { isSubscriber: true },
    buttonNames: ['What does salicylic acid do?'],
    name: 'Chat',
  },
  { url: '/capture', name: 'Capture' },
  { url: '/capture', buttonNames: ['Library'], name: 'the preview' },
  { url: '/camera?bumpId=jaw', name: 'the camera' },
  { url: '/analyzing/failed', name: 'Analyzing' },
  { url: '/scan/scan', name: 'Result' },
  { url: '/scan/scan', buttonNames: ['More actions'], name: 'a menu' },
  { url: '/scan/scan', buttonNames: [/^Any warning signs/], name: 'the warning signs' },
  { url: '/photo/scan', name: 'the full-screen photo' },
  { url: '/bump/jaw', name: 'Bump detail' },
  { url: '/compare/jaw', name: 'Compare' },
  { url: '/compare/jaw', buttonNames: [/^Before/], name: 'a picker' },
  { url: '/paywall', name: 'the Paywall' },
  { url: '/about/method', name: '"How it works"' },
])('every control of $name has a role, a label and a full-size target', async (testCase) => {
  const { url, options, buttonNames = [] } = testCase;
  await renderApp({ url, scans: SCANS, ...options });
  for (const buttonName of buttonNames) await press(buttonName);

  const pressables = listPressables().map(describePressable);

  expect(pressables).not.toEqual([]);
  for (const pressable of pressables) {
    expect(pressable).toEqual({
      role: expect.any(String),
      label: expect.stringMatching(/\w/),
      isLargeEnough: true,
    });
  }
});

test('the tab bar marks the open tab as selected', async () => {
  await renderApp();

  await pressTab('History');

  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('History');
});

test('a photo that cannot be used is announced', async () => {
  const { mediaPicker } = await renderApp({ url: '/capture' });
  mediaPicker.photo = { content: UNDECODABLE_CONTENT };

  await press('Library');

  expect(listAnnouncements().join()).toContain("That photo didn't work");
});

test('a denied permission is announced', async () => {
  const { mediaPicker } = await renderApp({ url: '/capture' });
  mediaPicker.permissions.camera = false;

  await press('Camera');

  expect(listAnnouncements().join()).toContain('Camera access is off');
});
