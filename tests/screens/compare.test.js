import { screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import {
  loadImages,
  performAccessibilityAction,
  press,
  setBillingState,
} from '../support/screenActions';
import { getButton, getViewTreeContent } from '../support/screenQueries';

const buildScan = (dayOfJune, severity) => ({
  id: `june${dayOfJune}`,
  bumpId: 'jaw',
  takenAt: new Date(2026, 5, dayOfJune, 12).toISOString(),
  analysis: { severity },
});

const SCANS = [buildScan(1, 'mild'), buildScan(4, 'severe'), buildScan(8, 'moderate')];

const renderCompare = (options) => renderApp({ url: '/compare/jaw', scans: SCANS, ...options });

const getSlider = () => screen.getByLabelText('Before and after slider');
const getPhotoUri = (label) => screen.getByLabelText(label).props.source.uri;

test('compares the first and the latest result by default', async () => {
  await renderCompare();

  expect(getPhotoUri('Earlier photo')).toMatch(/june1\.jpg$/);
  expect(getPhotoUri('Later photo')).toMatch(/june8\.jpg$/);
  expect(screen.getByText('7 days apart')).toBeOnTheScreen();
  expect(screen.getByText('Worse')).toBeOnTheScreen();
});

test('"Side by side" shows both photos without the slider', async () => {
  await renderCompare();

  await press('Side by side', 'radio');

  expect(screen.getAllByLabelText(/^(Earlier|Later) photo$/)).toHaveLength(2);
  expect(screen.queryByLabelText('Before and after slider')).toBeNull();
});

describe('the slider', () => {
  // iOS derives no accessibility trait from the equivalent `role="slider"`.
  test('has the role that makes it adjustable on both platforms', async () => {
    await renderCompare();

    expect(screen.getByRole('adjustable', { name: 'Before and after slider' })).toBeOnTheScreen();
  });

  test.each([
    ['increment', 60],
    ['decrement', 40],
  ])('moves from 50 on "%s" to %i', async (actionName, expectedPercent) => {
    await renderCompare();

    await performAccessibilityAction(getSlider(), actionName);

    expect(getSlider()).toHaveAccessibilityValue({
      now: expectedPercent,
      text: `${expectedPercent} percent of the earlier photo`,
    });
  });

  test('stops at its end', async () => {
    await renderCompare();

    for (let step = 0; step < 6; step += 1) {
      await performAccessibilityAction(getSlider(), 'increment');
    }

    expect(getSlider()).toHaveAccessibilityValue({ now: 100 });
  });
});

describe('picking scans', () => {
  test('another scan changes the days and the verdict', async () => {
    await renderCompare();

    await press(/^Before/);
    await press(/^4 Jun/, 'radio');

    expect(screen.getByText('4 days apart')).toBeOnTheScreen();
    expect(screen.getByText('Improved')).toBeOnTheScreen();
  });

  test('the scan on the other side is not offered', async () => {
    await renderCompare();

    await press(/^Before/);

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      '4 Jun, 12:00 pm, Severe',
      '1 Jun, 12:00 pm, Mild',
    ]);
  });

  test('an open picker drops the scans that an expiry locks', async () => {
    const app = await renderCompare({ scans: [...SCANS, {}], isSubscriber: true });
    await press(/^Before/);

    await setBillingState(app, { subscription: 'expired' });

    expect(getViewTreeContent()).not.toContain('june1.jpg');
  });
});

describe('"Share image"', () => {
  test('draws the full dates and the disclaimer', async () => {
    await renderCompare();

    await press('Share image');

    expect(getViewTreeContent()).toMatch(/1 Jun 2026.*8 Jun 2026.*Not a diagnosis/s);
  });

  test('shares one picture, and only after both photos are displayed', async () => {
    const app = await renderCompare();
    await press('Share image');
    expect(app.sharing.sharedFiles).toEqual([]);

    await loadImages(app);

    expect(app.sharing.sharedFiles).toMatchObject([{ extension: 'jpg' }]);
    expect(getButton('Share image')).not.toBeBusy();
  });

  test('does not wait for a photo whose file is missing', async () => {
    const app = await renderCompare();
    app.fileSystem.files.delete(app.photoStore.getUri('june1.jpg'));
    await press('Share image');

    await loadImages(app);

    expect(app.sharing.sharedFiles).toHaveLength(1);
  });
});

test('a link to a bump with one result offers to add a scan', async () => {
  await renderCompare({ scans: [SCANS[0]] });

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  expect(getButton('Add scan')).toBeEnabled();
});

test('a link to a bump with locked results shows none of their photos', async () => {
  await renderCompare({ scans: [...SCANS, {}, {}] });

  expect(screen.getByText('Earlier scans are locked')).toBeOnTheScreen();
  expect(getViewTreeContent()).not.toMatch(/june[14]\.jpg/);
});
