import * as NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { authentication } from '../../../services/platform/authentication';
import { createConnectivity } from '../../../services/platform/connectivity';
import { documentPicker } from '../../../services/platform/documentPicker';
import { screenPrivacy } from '../../../services/platform/screenPrivacy';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-document-picker');
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

describe('connectivity', () => {
  test("turns off NetInfo's requests to an outside host", () => {
    createConnectivity();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  describe.each([
    [true, true],
    [null, true],
    [false, false],
  ])('when isConnected is %s', (isConnected, expectedIsOnline) => {
    test(`isOnline resolves with ${expectedIsOnline}`, async () => {
      NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

      expect(await createConnectivity().isOnline()).toBe(expectedIsOnline);
    });

    test(`a listener receives ${expectedIsOnline}`, () => {
      const listener = jest.fn();
      createConnectivity().subscribe(listener);
      const [emitState] = NetInfo.addEventListener.mock.lastCall;

      emitState({ isConnected, isInternetReachable: false });

      expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
    });
  });
});

describe('screenPrivacy', () => {
  const [enableProtection, disableProtection] = Platform.select({
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
  });

  test.each([
    [true, ['disable', 'enable'], ['enable']],
    [false, ['disable'], ['disable']],
  ])(
    'setEnabled(%s) makes the calls %j on Android and %j on iOS',
    async (isEnabled, android, ios) => {
      const calls = [];
      enableProtection.mockImplementation(async () => calls.push('enable'));
      disableProtection.mockImplementation(async () => calls.push('disable'));

      await screenPrivacy.setEnabled(isEnabled);

      expect(calls).toEqual(Platform.select({ android, ios }));
    },
  );
});

describe('documentPicker', () => {
  test('asks for a copy in the cache only on Android', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///export.zip' }] });

    expect(await documentPicker.pickFile()).toBe('file:///export.zip');
    expect(getDocumentAsync).toHaveBeenCalledWith({
      copyToCacheDirectory: Platform.OS === 'android',
    });
  });

  test('resolves with null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFile()).toBeNull();
  });
});

describe('authentication', () => {
  const { SecurityLevel } = LocalAuthentication;

  test.each([
    ['NONE', false],
    ['SECRET', true],
    ['BIOMETRIC_STRONG', true],
  ])('hasPasscode at the security level %s is %s', async (levelName, expectedValue) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

    expect(await authentication.hasPasscode()).toBe(expectedValue);
  });

  test('a cancelled prompt resolves with false', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({
      success: false,
      error: 'user_cancel',
    });

    expect(await authentication.authenticate('Unlock')).toBe(false);
  });
});
