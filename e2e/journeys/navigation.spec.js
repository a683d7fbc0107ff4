const { getPhotoPath } = require('../support/AppDriver');
const { test, expect } = require('../support/fixtures');
const { expectResult, getHomeTitle } = require('../support/steps');

const NOT_FOUND_TITLE = "This isn't here anymore";

test('the disclaimer guards deep links', async ({ app }) => {
  await app.launch({ hasAcceptedDisclaimer: false });

  for (const url of ['/history', '/capture', '/camera', '/paywall', '/scan/any', '/unknown']) {
    await test.step(url, async () => {
      await app.open(url);
      await expect(app.getControl('I understand')).toBeVisible();
    });
  }

  await app.tap('I understand');
  await expect(getHomeTitle(app)).toBeVisible();
});

for (const route of ['scan', 'analyzing', 'photo', 'bump', 'compare', 'about', 'unknown']) {
  test(`/${route} with an ID that does not exist leads back to Home`, async ({ app }) => {
    await app.launch({ url: `/${route}/deleted` });
    await expect(app.getText(NOT_FOUND_TITLE)).toBeVisible();

    await app.tap('Go to Home');

    await expect(getHomeTitle(app)).toBeVisible();
  });
}

test('/capture for a deleted bump starts a new bump', async ({ app }) => {
  await app.launch({ url: '/capture?bumpId=deleted' });

  await app.chooseFile('Library', getPhotoPath('light_week_1'));

  await expect(app.getControl('New bump', 'radio')).toBeChecked();
  await app.tap('Analyze');
  await expectResult(app);
});

test('/camera for a deleted bump starts a new bump', async ({ app, page }) => {
  await app.launch({ url: '/camera?bumpId=deleted' });
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);

  await app.tap('Take photo');

  await expect(app.getControl('New bump', 'radio')).toBeChecked();
});

test('"Back" from a deep link leads to Home', async ({ app }) => {
  await app.launch({ url: '/about/privacy' });

  await app.tap('Back');

  await expect(getHomeTitle(app)).toBeVisible();
});

test('a double tap on "I understand" does not also tap the tab under it', async ({ app }) => {
  await app.launch({ hasAcceptedDisclaimer: false });

  await app.getControl('I understand').dblclick();

  await app.tap('New scan');
  await expect(app.getText('Take a clear photo')).toBeVisible();
});

test('system back from a new Result skips Analyzing and Capture', async ({ app, page }) => {
  await app.launch();
  await app.analyzePhoto();
  await expectResult(app);

  await page.goBack();

  await expect(getHomeTitle(app)).toBeVisible();
});

test('the Paywall keeps its pending action across a visit to "Terms"', async ({ app }) => {
  await app.launch();
  await app.tap('Chat', 'tab');
  await app.tap('Terms');
  await expect(app.getText('Terms of use')).toBeVisible();

  await app.tap('Back');
  await app.tap('Subscribe');

  await expect(app.getControl('Message', 'textbox')).toBeVisible();
});
