import { devSettings } from '../devSettings';

const getResult = () => devSettings.getState().authenticationResult;

export function createFakeAuthentication() {
  return {
    hasPasscode: async () => getResult() !== 'no_passcode',
    authenticate: async () => getResult() === 'success',
  };
}

export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isEnabled: false,
    async setEnabled(isEnabled) {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}
