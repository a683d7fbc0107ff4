import { screen } from 'expo-router/testing-library';
import { writeCacheFile } from '../support/fakeMedia';
import { renderApp } from '../support/renderApp';
import { press, pressTwice, sendEvent } from '../support/screenActions';
import { getButton, getViewTreeContent } from '../support/screenQueries';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return <View testID="camera-view" {...props} />;
  }
  return { CameraView };
});

const JAW_SCANS = [
  { id: 'earlier', bumpId: 'jaw', bump: { label: 'Jaw' } },
  { id: 'latest', bumpId: 'jaw' },
];

const getCameraView = () => screen.getByTestId('camera-view');

async function renderCamera(scans = JAW_SCANS) {
  const app = await renderApp({ url: '/capture?bumpId=jaw', scans });
  mockTakePicture.mockImplementation(async () => ({
    uri: writeCacheFile(app.fileSystem, 'Camera', 'photo'),
  }));
  await press('Camera');
  return app;
}

test("overlays the bump's latest photo", async () => {
  const { photoStore } = await renderCamera();

  expect(screen.getByTestId('camera-overlay').findByType('ExpoImage').props.source).toEqual({
    uri: photoStore.getUri('latest.jpg'),
  });
});

test('does not overlay a locked photo', async () => {
  await renderCamera([JAW_SCANS[0], {}, {}, {}]);

  expect(screen).toHavePathname('/camera');
  expect(getViewTreeContent()).not.toContain('earlier.jpg');
});

test('"Off" hides the overlay', async () => {
  await renderCamera();

  await press('Off', 'radio');

  expect(screen.getByTestId('camera-overlay')).toHaveStyle({ opacity: 0 });
});

test('the shutter is disabled until the camera is ready', async () => {
  await renderCamera();
  expect(getButton('Take photo')).toBeDisabled();

  await sendEvent(getCameraView(), 'cameraReady');

  expect(getButton('Take photo')).toBeEnabled();
});

test('the shutter opens the preview with a square photo of the same bump', async () => {
  const app = await renderCamera();
  await sendEvent(getCameraView(), 'cameraReady');

  await press('Take photo');

  expect(screen.getByRole('radio', { name: 'Jaw' })).toBeChecked();
  expect(app.imageProcessor.encodeCalls).toMatchObject([{ cropToSquare: true }]);
});

test('a double tap on the shutter takes one photo', async () => {
  await renderCamera();
  await sendEvent(getCameraView(), 'cameraReady');

  await pressTwice('Take photo');

  expect(mockTakePicture).toHaveBeenCalledTimes(1);
});

test('"Flashlight" turns the torch on', async () => {
  await renderCamera();

  await press('Flashlight', 'switch');

  expect(getCameraView()).toHaveProp('enableTorch', true);
});

test('the front camera is mirrored and has no torch', async () => {
  await renderCamera();
  await press('Flashlight', 'switch');

  await press('Switch camera');

  expect(getCameraView().props).toMatchObject({
    facing: 'front',
    mirror: true,
    enableTorch: false,
  });
  expect(screen.getByRole('switch', { name: 'Flashlight' })).toBeDisabled();
});

test('a camera that fails to start can be tried again', async () => {
  await renderCamera();
  await sendEvent(getCameraView(), 'mountError');
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();

  await press('Try again');

  expect(getCameraView()).toBeOnTheScreen();
});

test('a link without camera permission shows the explanation and no live view', async () => {
  await renderApp({
    url: '/camera',
    beforeLaunch: ({ mediaPicker }) => (mediaPicker.permissions.camera = false),
  });

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-view')).toBeNull();
});
