import { Directory } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { mediaPicker } from '../../../services/platform/mediaPicker';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: {} }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const PHOTO = { uri: 'file:///cache/photo.heic', exif: { Orientation: 6 } };
const PICKED_RESULT = { canceled: false, assets: [{ ...PHOTO, width: 4032, height: 3024 }] };
const CANCELLED_RESULT = { canceled: true, assets: null };

test.each([true, false])('the camera permission is %s as the system answers', async (granted) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await mediaPicker.requestPermission('camera')).toBe(granted);
});

test('only iOS has a library permission that can be denied', async () => {
  const isIos = Platform.OS === 'ios';
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await mediaPicker.requestPermission('library')).toBe(!isIos);
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['library', ImagePicker.launchImageLibraryAsync],
])('the source %s returns the original image', async (source, launchPicker) => {
  launchPicker.mockResolvedValue(PICKED_RESULT);

  expect(await mediaPicker.pickPhoto(source)).toEqual(PHOTO);
  expect(launchPicker).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    exif: true,
  });
});

test('a cancelled picker returns null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await mediaPicker.pickPhoto('library')).toBeNull();
});

test.each([
  ['a photo', PICKED_RESULT, PHOTO],
  ['a cancellation', CANCELLED_RESULT, null],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Unreadable' }, null],
  ['nothing', null, null],
])('a pending result that holds %s is mapped', async (_, result, expectedPhoto) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  Directory.mockReturnValue({ exists: false });

  expect(await mediaPicker.getPendingPhoto()).toEqual(expectedPhoto);
});

test("without a pending result, the newest non-empty file of the picker's cache is used", async () => {
  const files = [
    { uri: 'file:///older.jpg', size: 10, lastModified: 1 },
    { uri: 'file:///newer.jpg', size: 10, lastModified: 2 },
    { uri: 'file:///cancelled.jpg', size: 0, lastModified: 3 },
  ];
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  Directory.mockReturnValue({ exists: true, list: () => files });

  expect(await mediaPicker.getPendingPhoto()).toEqual({ uri: 'file:///newer.jpg' });
});
