const { listPhotoFiles, readPhotoFiles } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const {
  UPRIGHT_QUADRANTS,
  drawQuadrants,
  encodePhotoFile,
  readMetadata,
  readQuadrants,
} = require('../support/images');
const { recordRequestBodies } = require('../support/network');
const { expectResult } = require('../support/steps');

/** For each EXIF orientation, the stored quadrants that display as UPRIGHT_QUADRANTS. */
const QUADRANTS_BY_ORIENTATION = {
  1: ['red', 'green', 'blue', 'yellow'],
  2: ['green', 'red', 'yellow', 'blue'],
  3: ['yellow', 'blue', 'green', 'red'],
  4: ['blue', 'yellow', 'red', 'green'],
  5: ['red', 'blue', 'green', 'yellow'],
  6: ['green', 'yellow', 'red', 'blue'],
  7: ['yellow', 'green', 'blue', 'red'],
  8: ['blue', 'red', 'yellow', 'green'],
};

/** Analyzes the image of a sharp pipeline, and returns the stored photo and the upload. */
async function analyzeImage(app, pipeline) {
  const requests = recordRequestBodies(app, '/analyze');
  await app.launch();
  await app.analyzePhoto({ file: await encodePhotoFile(pipeline) });
  await expectResult(app);
  const [storedPhoto] = await readPhotoFiles(app);
  return { storedPhoto, upload: Buffer.from(requests[0].imageBase64, 'base64') };
}

test('all eight EXIF orientations are stored upright', async ({ app }) => {
  await app.launch();
  await app.tap('New scan');

  for (const [orientation, quadrants] of Object.entries(QUADRANTS_BY_ORIENTATION)) {
    await test.step(`orientation ${orientation}`, async () => {
      const size = orientation <= 4 ? { width: 120, height: 80 } : { width: 80, height: 120 };
      const image = drawQuadrants({ ...size, quadrants }).withMetadata({
        orientation: Number(orientation),
      });
      await app.chooseFile('Library', await encodePhotoFile(image.jpeg()));
      await expect(app.getControl('Analyze')).toBeVisible();

      const [storedPhoto] = await readPhotoFiles(app);
      expect(await readQuadrants(storedPhoto)).toEqual(UPRIGHT_QUADRANTS);
      expect(await readMetadata(storedPhoto)).toMatchObject({ width: 120, height: 80 });
      await app.tap('Retake');
    });
  }
});

test('"Rotate the photo" turns the stored photo and the upload clockwise', async ({ app }) => {
  const requests = recordRequestBodies(app, '/analyze');
  const file = await encodePhotoFile(drawQuadrants({ width: 120, height: 80 }).jpeg());
  await app.launch();
  await app.previewPhoto({ file });

  await app.tap('Rotate the photo');
  await expect(app.getControl('Photo of the bump', 'img')).toHaveJSProperty('naturalWidth', 80);
  await app.tap('Analyze');

  await expectResult(app);
  const expectedQuadrants = ['blue', 'red', 'yellow', 'green'];
  const storedPhotos = await readPhotoFiles(app);
  expect(storedPhotos).toHaveLength(1);
  expect(await readQuadrants(storedPhotos[0])).toEqual(expectedQuadrants);
  expect(await readQuadrants(Buffer.from(requests[0].imageBase64, 'base64'))).toEqual(
    expectedQuadrants,
  );
});

const ENCODERS = {
  PNG: (image) => image.png(),
  'progressive JPEG': (image) => image.jpeg({ progressive: true }),
  'CMYK JPEG': (image) => image.toColorspace('cmyk').jpeg(),
};

for (const [formatName, encode] of Object.entries(ENCODERS)) {
  test(`a ${formatName} is analyzed as a JPEG with its colours`, async ({ app }) => {
    const { upload } = await analyzeImage(app, encode(drawQuadrants({ width: 300, height: 200 })));

    expect(await readMetadata(upload)).toMatchObject({ format: 'jpeg', space: 'srgb' });
    expect(await readQuadrants(upload)).toEqual(UPRIGHT_QUADRANTS);
  });
}

const SIZES = [
  { name: 'tiny', source: [8, 6], stored: [8, 6], uploaded: [8, 6] },
  { name: 'panoramic', source: [8000, 500], stored: [2048, 128], uploaded: [1024, 64] },
  { name: 'large portrait', source: [2250, 3000], stored: [1536, 2048], uploaded: [768, 1024] },
];

async function readSize(image) {
  const { width, height } = await readMetadata(image);
  return [width, height];
}

for (const { name, source, stored, uploaded } of SIZES) {
  test(`a ${name} photo is stored at ${stored.join('×')} and sent at ${uploaded.join('×')}`, async ({
    app,
  }) => {
    const [width, height] = source;

    const { storedPhoto, upload } = await analyzeImage(
      app,
      drawQuadrants({ width, height }).jpeg(),
    );

    expect(await readSize(storedPhoto)).toEqual(stored);
    expect(await readSize(upload)).toEqual(uploaded);
  });
}

test('EXIF and GPS data are neither stored nor sent', async ({ app }) => {
  const image = drawQuadrants({ width: 300, height: 200 }).withExif({
    IFD0: { Make: 'Camera maker' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  });

  const { storedPhoto, upload } = await analyzeImage(app, image.jpeg());

  expect(await readMetadata(storedPhoto)).not.toHaveProperty('exif');
  expect(await readMetadata(upload)).not.toHaveProperty('exif');
});

test('an undecodable file shows a message that names the cause', async ({ app }) => {
  await app.launch();
  await app.tap('New scan');

  const buffer = Buffer.from('not an image');
  await app.chooseFile('Library', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

  await expect(app.getText(/^The file is damaged, or in a format/)).toBeVisible();
  await expect(app.getControl('Library')).toBeEnabled();
  expect(await listPhotoFiles(app)).toEqual([]);
});
