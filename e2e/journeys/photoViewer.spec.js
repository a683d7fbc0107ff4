const { test, expect } = require('../support/fixtures');
const {
  createChinHistory,
  expectPhotoLoaded,
  expectResult,
  getScanRows,
} = require('../support/steps');

test('a photo opens full screen, zooms on a double tap and closes', async ({ app, page }) => {
  await app.launch({ history: createChinHistory({ severity: 'mild' }) });
  await getScanRows(app).click();
  await app.tap(/^Open the photo full screen/);
  await expectPhotoLoaded(app, 'Photo of the bump');
  const photo = page.getByTestId('zoomable-photo');

  await photo.dblclick();
  await expect(photo).toHaveCSS('transform', 'matrix(2.5, 0, 0, 2.5, 0, 0)');

  await app.tap('Close');
  await expectResult(app);
});

test('a missing photo file shows the placeholder on Result and in the viewer', async ({ app }) => {
  await app.launch({ history: createChinHistory({ severity: 'mild', photo: null }) });

  await getScanRows(app).click();
  await expect(app.getText('Photo not available')).toBeVisible();

  await app.tap(/^Open the photo full screen/);
  await expect(app.getControl('Close')).toBeVisible();
  await expect(app.getText('Photo not available')).toBeVisible();
});
