const sharp = require('sharp');
const { readPhotoFiles } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { readMetadata } = require('../support/images');
const {
  createChinHistory,
  expectPhotoLoaded,
  expectResult,
  openBump,
} = require('../support/steps');

const HISTORY = createChinHistory(
  { daysAgo: 14, severity: 'mild' },
  { daysAgo: 7, severity: 'mild' },
);

/** A 640 × 480 back camera: colour quadrants in its centred square, black on both sides. */
function installTestPatternCamera() {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const context = canvas.getContext('2d');
    function drawFrame() {
      context.fillStyle = 'black';
      context.fillRect(0, 0, 640, 480);
      ['red', 'green', 'blue', 'yellow'].forEach((color, index) => {
        context.fillStyle = color;
        context.fillRect(80 + (index % 2) * 240, Math.floor(index / 2) * 240, 240, 240);
      });
    }
    setInterval(drawFrame, 100);
    const stream = canvas.captureStream();
    // expo-camera mirrors the live view of a camera that does not report its direction.
    stream.getTracks()[0].getSettings = () => ({ facingMode: 'environment' });
    return stream;
  };
}

async function openCamera(app) {
  await openBump(app);
  await app.tap('Add scan');
  await app.tap('Camera');
  await expect(app.getControl('Take photo')).toBeEnabled();
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);
}

/** Returns the mean difference of two images' channel values, from 0 to 255. */
async function measureDifference(...images) {
  // The corners are left out, because the frame on screen is rounded.
  const [first, second] = await Promise.all(
    images.map((image) =>
      sharp(image)
        .resize(40, 40, { fit: 'fill' })
        .extract({ left: 0, top: 4, width: 40, height: 32 })
        .removeAlpha()
        .raw()
        .toBuffer(),
    ),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

test('follow-up 1: a first scan gets three photo tips', async ({ app }) => {
  await app.launch();
  await app.tap('New scan');

  for (const tip of ['Find soft, even light', 'Get close', 'Hold still']) {
    await expect(app.getText(tip)).toBeVisible();
  }
});

test('follow-up 1: the latest photo is the overlay, with adjustable opacity', async ({
  app,
  page,
}) => {
  const { scanIds } = await app.launch({ history: HISTORY });
  await openCamera(app);
  const overlay = page.getByTestId('camera-overlay');

  await expectPhotoLoaded(app, 'Previous photo');
  await expect(overlay.locator('img')).toHaveAttribute('src', new RegExp(scanIds[1]));
  await expect(overlay).toHaveCSS('opacity', '0.45');
  await app.tap('Strong', 'radio');
  await expect(overlay).toHaveCSS('opacity', '0.7');
  await app.tap('Off', 'radio');
  await expect(overlay).toHaveCSS('opacity', '0');
});

test('follow-up 1: the torch works on the back camera only', async ({ app }) => {
  await app.launch({ history: HISTORY });
  await openCamera(app);
  const torch = app.getControl('Flashlight', 'switch');

  await torch.click();
  await expect(torch).toBeChecked();
  await app.tap('Switch camera');
  await expect(torch).toBeDisabled();
  await expect(torch).not.toBeChecked();
  await app.tap('Switch camera');
  await expect(torch).toBeEnabled();
});

test('follow-up 1: the saved photo is the square that the frame showed', async ({ app, page }) => {
  await page.addInitScript(installTestPatternCamera);
  await app.launch({ history: createChinHistory({ severity: 'mild', photo: null }) });
  await openCamera(app);
  await app.tap('Off', 'radio');
  const framing = await page.getByTestId('camera-frame').screenshot();

  await app.tap('Take photo');

  await expect(app.getControl('Analyze')).toBeVisible();
  const [photo] = await readPhotoFiles(app);
  expect(await readMetadata(photo)).toMatchObject({ width: 480, height: 480 });
  expect(await measureDifference(photo, framing)).toBeLessThan(10);
});

test('follow-up 1: the photo joins the timeline of its bump', async ({ app }) => {
  await app.launch({ history: HISTORY });
  await openCamera(app);

  await app.tap('Take photo');
  await expect(app.getControl('Chin', 'radio')).toBeChecked();
  await app.tap('Analyze');
  await expectResult(app);
  await app.tap('Back');

  await expect(app.getControl('Today, Day 14 · Inflamed papule, Mild')).toBeVisible();
});
