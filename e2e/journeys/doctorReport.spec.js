const { test, expect } = require('../support/fixtures');
const {
  HISTORY_WITH_LOCKED_SCAN,
  LOCKED_TEXT,
  createChinHistory,
  openBump,
  shareFile,
} = require('../support/steps');

/** Shares the report from Bump detail. In the preview its file holds the HTML that a phone prints. */
async function openReport(app) {
  const { name, buffer } = await shareFile(app, /^Report for a doctor/);
  const report = await app.page.context().newPage();
  await report.setContent(buffer.toString());
  return { name, report };
}

test('follow-up 4: the report has dated photos, the chart, notes, signs and labelled results', async ({
  app,
}) => {
  const history = createChinHistory(
    { takenAt: '2025-03-03T12:00:00.000Z', severity: 'mild', note: 'Sore to the touch.' },
    { takenAt: '2025-03-10T12:00:00.000Z', severity: 'moderate', warningSigns: ['bleeding'] },
  );
  await app.launch({ isSubscriber: true, history });
  await openBump(app);

  const { name, report } = await openReport(app);

  expect(name).toMatch(/^dapple-report-\d{4}-\d{2}-\d{2}\.pdf/);
  await expect(report.locator('h1')).toHaveText('Chin');
  await expect(report.locator('h3')).toHaveText([/Mar 2025/, /Mar 2025/]);
  await expect(report.locator('img')).toHaveCount(2);
  await expect(report.locator('img').first()).toHaveJSProperty('naturalWidth', 800);
  await expect(report.locator('svg')).toBeVisible();
  await expect(report.getByText('Sore to the touch.')).toBeVisible();
  await expect(report.getByText('Reported warning signs: Bleeding')).toBeVisible();
  await expect(report.getByText('AI result, not a diagnosis')).toHaveCount(2);
});

test('follow-up 4: markup in a label or a note stays text', async ({ app }) => {
  const label = '<i>Chin</i> & "jaw"';
  const note = '</p><script>document.title = 1</script>';
  const { bumpIds } = await app.launch({
    history: { bumps: [{ label, scans: [{ severity: 'mild', note }] }] },
  });
  await app.open(`/bump/${bumpIds[0]}`);

  const { report } = await openReport(app);

  await expect(report.locator('h1')).toHaveText(label);
  await expect(report.getByText(note)).toBeVisible();
  await expect(report.locator('script, i')).toHaveCount(0);
});

test("follow-up 4: a free user's report omits locked scans and details", async ({ app }) => {
  await app.launch({ history: HISTORY_WITH_LOCKED_SCAN });
  await openBump(app);

  const { report } = await openReport(app);

  await expect(report.getByText('1 earlier scan is not included.')).toBeVisible();
  await expect(report.locator('img')).toHaveCount(3);
  for (const text of [...Object.values(LOCKED_TEXT), 'Healing timeline']) {
    expect(await report.content()).not.toContain(text);
  }
});
