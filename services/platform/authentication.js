import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

export const authentication = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Asks for biometrics, with the device passcode as the fallback. */
  async authenticate(promptMessage) {
    const { success } = await authenticateAsync({ promptMessage });
    return success;
  },
};
