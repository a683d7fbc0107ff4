const path = require('node:path');
const { test: baseTest, expect } = require('../support/fixtures');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MIN_TARGET_SIZE = 44;
const SETTLE_DELAY_MS = 350;

const SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

/** Lists visible controls that are too small or unlabelled, and text that leaves the window. */
function findLayoutProblems(minTargetSize) {
  const isVisible = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const selectVisible = (selector) => [...document.querySelectorAll(selector)].filter(isVisible);
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link', 'slider'];
  const problems = [];

  for (const control of selectVisible(
    `input, textarea, ${roles.map((role) => `[role=${role}]`)}`,
  )) {
    if (control.dataset.testid === 'dev-badge') continue;
    const { width, height } = control.getBoundingClientRect();
    const label = control.getAttribute('aria-label');
    if (!label) problems.push(`No label: ${control.textContent}`);
    if (Math.round(Math.min(width, height)) < minTargetSize)
      problems.push(`${width}x${height}: ${label}`);
  }
  for (const text of selectVisible('[dir=auto]')) {
    const { left, right } = text.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1)
      problems.push(`Outside the window: ${text.textContent}`);
  }
  return problems;
}

/**
 * A browser has no system text size, so this doubles each font as a phone would at 200%. Text that
 * has `maxFontSizeMultiplier` on a phone (the bars and display titles) grows by 1.3.
 */
function enlargeText() {
  const elements = [
    ...document.querySelectorAll('[dir=auto]:not([aria-hidden=true]), input, textarea'),
  ];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    if (element.closest('[data-testid=dev-badge]')) continue;
    const isLimited =
      fontSize >= 28 ||
      element.closest(
        '[role=tablist], [data-testid=header], [data-testid=footer-caption], [data-testid=photo-badge]',
      );
    const scale = isLimited ? 1.3 : 2;
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Scrolls every list and page to its start or end. Returns whether anything moved. */
function scrollContent(toEnd) {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && element.checkVisibility(),
  );
  for (const scroller of scrollers) scroller.scrollTop = toEnd ? scroller.scrollHeight : 0;
  return scrollers.some((scroller) => scroller.scrollTop > 0);
}

async function saveScreenshot(page, variant, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
}

async function saveStartAndEnd(page, variant, name) {
  await saveScreenshot(page, variant, name);
  expect.soft(await page.evaluate(findLayoutProblems, MIN_TARGET_SIZE), variant).toEqual([]);
  if (!(await page.evaluate(scrollContent, true))) return;
  await saveScreenshot(page, variant, `${name}-end`);
  await page.evaluate(scrollContent, false);
}

async function captureVariants(page, name) {
  await page.evaluate(scrollContent, false);
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(page, `${size.width}-dark`, name);
    await page.emulateMedia({ colorScheme: 'light' });
    await saveStartAndEnd(page, `${size.width}-light`, name);
  }
  await page.evaluate(enlargeText);
  await saveStartAndEnd(page, '390-large-text', name);
}

/**
 * Defines a scene. `arrange(app)` brings the app to a state and returns the text that proves it.
 * The state is saved in both schemes, at three sizes and with large text, and its layout is checked.
 */
function defineScene(name, arrange) {
  baseTest(name, async ({ app, page }) => {
    const expectedText = await arrange(app);
    await expect(app.getText(expectedText).first()).toBeVisible();
    await captureVariants(page, name);
  });
}

module.exports = { defineScene };
