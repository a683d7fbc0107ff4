import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /**
   * Resolves with the URI of a temporary copy, or null when the user cancels. Any type is allowed,
   * because file providers disagree on the MIME type of a zip.
   */
  async pickFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return assets?.[0].uri ?? null;
  },
};
