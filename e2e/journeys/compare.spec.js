const sharp = require('sharp');
const { test, expect } = require('../support/fixtures');
const { createChinHistory, dragHorizontally, openBump, shareFile } = require('../support/steps');

const HISTORY = createChinHistory(
  { daysAgo: 14, severity: 'moderate', photo: 'dark_week_1' },
  { daysAgo: 4, severity: 'mild', photo: 'medium_week_3' },
  { daysAgo: 0, severity: 'mild', photo: 'light_week_4' },
);

async function openCompare(app) {
  await app.launch({ history: HISTORY });
  await openBump(app);
  await app.tap('Compare');
}

test('"Compare" is disabled with one scan, and says why', async ({ app }) => {
  await app.launch({ history: createChinHistory({ severity: 'mild' }) });

  await openBump(app);

  await expect(app.getControl('Compare')).toBeDisabled();
  await expect(app.getText('Compare needs two analyzed scans of this bump.')).toBeVisible();
});

test('Compare starts with the first and latest scans, and another can be picked', async ({
  app,
}) => {
  await openCompare(app);
  await expect(app.getText('14 days apart')).toBeVisible();
  await expect(app.getText('Improved')).toBeVisible();

  await app.tap(/^Before, /);
  await app.tapInSheet(/Mild$/, 'radio');

  await expect(app.getText('4 days apart')).toBeVisible();
  await expect(app.getText('Same')).toBeVisible();
});

test('dragging the slider moves the divider', async ({ app }) => {
  await openCompare(app);
  const slider = app.getControl('Before and after slider', 'slider');

  await dragHorizontally(slider, { from: 0.5, to: 0.2 });

  await expect(slider).toHaveAttribute('aria-valuenow', '20');
  const earlierPhoto = app.getControl('Earlier photo', 'img');
  await expect(earlierPhoto).not.toBeInViewport({ ratio: 0.25 });
  await expect(earlierPhoto).toBeInViewport({ ratio: 0.15 });
});

test('"Side by side" puts the earlier photo left of the later one', async ({ app }) => {
  await openCompare(app);

  await app.tap('Side by side', 'radio');

  await expect(app.getControl('Before and after slider', 'slider')).toBeHidden();
  const earlierBox = await app.getControl('Earlier photo', 'img').boundingBox();
  const laterBox = await app.getControl('Later photo', 'img').boundingBox();
  expect(earlierBox.x + earlierBox.width).toBeLessThanOrEqual(laterBox.x);
});

test('"Share image" shares a JPEG with both photos', async ({ app }) => {
  await openCompare(app);

  const { name, buffer } = await shareFile(app, 'Share image');

  expect(name).toMatch(/^dapple-comparison-\d{4}-\d{2}-\d{2}\.jpg$/);
  const pixels = await sharp(buffer).resize(4, 4, { fit: 'fill' }).greyscale().raw().toBuffer();
  // The second pixel row crosses the dark photo, then the light one. An empty frame is above 225.
  const [, darkPhotoLuminance, lightPhotoLuminance] = pixels.subarray(4, 8);
  expect(darkPhotoLuminance).toBeLessThan(140);
  expect(lightPhotoLuminance).toBeGreaterThan(140);
  expect(lightPhotoLuminance).toBeLessThan(225);
});
