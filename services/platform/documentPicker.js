import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

export const documentPicker = {
  /**
   * Resolves with the URI of a temporary copy, or null when the user cancels. Any type is allowed,
   * because file providers disagree on the MIME type of a zip.
   */
  async pickFile() {
    // iOS hands over a copy in any case, and a second one would never be deleted.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
    return assets?.[0].uri ?? null;
  },
};
