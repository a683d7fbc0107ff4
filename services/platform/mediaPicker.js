import { Directory, Paths } from 'expo-file-system';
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

/**
 * Expo drops the picker's result when Android kills the process, but the camera app has written the
 * photo to the picker's cache directory by then. A cancelled capture leaves an empty file there.
 */
function findCameraOutput() {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  const files = directory.exists ? directory.list().filter(({ size }) => size > 0) : [];
  const [newestFile] = files.sort((first, second) => second.lastModified - first.lastModified);
  return newestFile ? { uri: newestFile.uri } : null;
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

  /** Resolves with the photo that the picker produced while the app was not running. */
  getPendingPhoto: async () => mapPhoto(await getPendingResultAsync()) ?? findCameraOutput(),
};
