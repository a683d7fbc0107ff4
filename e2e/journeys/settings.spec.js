const { listOpenedUrls } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { completeScan, deleteAllData } = require('../support/steps');

test('the disclaimer can be read again', async ({ app }) => {
  await app.launch({ url: '/settings' });

  await app.tap('Disclaimer');

  await expect(app.getText('For learning, not diagnosis')).toBeVisible();
});

test('"Manage subscription" opens the store', async ({ app }) => {
  await app.launch({ isSubscriber: true, url: '/settings' });

  await app.tap('Manage subscription');

  await expect.poll(() => listOpenedUrls(app)).toEqual([expect.stringContaining('apps.apple.com')]);
});

test('"Delete all data" stays disabled until DELETE is typed', async ({ app }) => {
  await app.launch({ url: '/settings' });
  await app.tap('Delete all data');
  const field = app.getControl('Type DELETE to confirm', 'textbox');

  await field.fill('DELET');
  await expect(app.getControl('Delete')).toBeDisabled();

  await field.fill('DELETE');
  await expect(app.getControl('Delete')).toBeEnabled();
});

test('"Delete all data" does not refund the allowance', async ({ app }) => {
  await app.launch();
  await completeScan(app);

  await deleteAllData(app);

  await app.open('/');
  await expect(app.getText('1 free scan left this week')).toBeVisible();
});
