import { ImageManipulator } from 'expo-image-manipulator';
import { imageProcessor } from '../../../services/platform/imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const FORMAT = { maxEdge: 2048, quality: 0.9 };

/** Fakes the manipulator for a source of `size`. Saving resolves with the size and the options. */
function installManipulator(size) {
  const images = [];
  function setSize(newSize) {
    size = newSize;
    return context;
  }
  const context = {
    crop: jest.fn(setSize),
    resize: jest.fn(setSize),
    rotate: jest.fn(() => setSize({ width: size.height, height: size.width })),
    release: jest.fn(),
    renderAsync: jest.fn(async () => {
      const { width, height } = size;
      const saveAsync = async (options) => ({ width, height, ...options });
      images.push({ width, height, saveAsync, release: jest.fn() });
      return images.at(-1);
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}

const encodeJpeg = (options) =>
  imageProcessor.encodeJpeg('file:///source.heic', { ...FORMAT, ...options });

test('a large photo is saved as a JPEG within maxEdge', async () => {
  installManipulator({ width: 6000, height: 8000 });

  expect(await encodeJpeg({ includeBase64: true })).toEqual({
    width: 1536,
    height: 2048,
    format: 'jpeg',
    compress: 0.9,
    base64: true,
  });
});

test('a small photo is neither enlarged nor rendered twice', async () => {
  const { context } = installManipulator({ width: 640, height: 480 });

  expect(await encodeJpeg()).toMatchObject({ width: 640, height: 480 });
  expect(context.renderAsync).toHaveBeenCalledTimes(1);
});

test('cropToSquare keeps the centred square', async () => {
  const { context } = installManipulator({ width: 640, height: 480 });

  expect(await encodeJpeg({ cropToSquare: true })).toMatchObject({ width: 480, height: 480 });
  expect(context.crop).toHaveBeenCalledWith({ originX: 80, originY: 0, width: 480, height: 480 });
});

test('rotationDegrees turns the photo before its size is read', async () => {
  const { context } = installManipulator({ width: 8000, height: 6000 });

  expect(await encodeJpeg({ rotationDegrees: 90 })).toMatchObject({ width: 1536, height: 2048 });
  expect(context.rotate).toHaveBeenCalledWith(90);
});

test('the context and each decoded image are released once', async () => {
  const { context, images } = installManipulator({ width: 6000, height: 8000 });

  await encodeJpeg();

  expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('a decoding failure has the code photo_undecodable, and releases the context', async () => {
  const { context } = installManipulator({ width: 1, height: 1 });
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(encodeJpeg()).rejects.toMatchObject({ code: 'photo_undecodable' });
  expect(context.release).toHaveBeenCalledTimes(1);
});
