import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

// Quality 1 hands over the original file, so that the photo is re-encoded only once.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: true };

function mapPhoto(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, exif: asset.exif } : null;
}

/** `source` is 'camera' or 'library'. A photo is `{uri, exif}` of a temporary copy, or null. */
export const mediaPicker = {
  async requestPermission(source) {
    if (source === 'camera') return (await requestCameraPermissionsAsync()).granted;
    // Android's photo picker has no permission: it shares only the photo that the user selects.
    return Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;
  },

  async pickPhoto(source) {
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return mapPhoto(await launch(PICKER_OPTIONS));
  },

  getPendingPhoto: async () => mapPhoto(await getPendingResultAsync()),
};
