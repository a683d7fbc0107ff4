import { screen } from 'expo-router/testing-library';
import { buildAnalysis } from '../fixtures/analysis';
import { renderApp } from '../support/renderApp';
import {
  enterText,
  loadImages,
  press,
  selectMenuItem,
  setBillingState,
} from '../support/screenActions';
import {
  getButton,
  getSheetTitle,
  getViewTreeContent,
  listAnnouncements,
  queryButton,
} from '../support/screenQueries';

const ANALYSIS = buildAnalysis();
const DETAIL_TEXTS = [
  ANALYSIS.causes[0],
  ANALYSIS.triggers[0],
  ANALYSIS.healingTimeline,
  ANALYSIS.professionalReason,
  ANALYSIS.productSuggestions[0].reason,
];
const WARNING = { seeProfessional: true, professionalReason: 'It appears to be bleeding.' };
const LATER_SCANS = Array(3).fill({ analysis: { bumpType: 'Papule', summary: 'A red bump.' } });

function renderResult(scan, { laterScans = [], ...options } = {}) {
  const scans = [{ id: 'scan', ...scan }, ...laterScans];
  return renderApp({ url: '/scan/scan', scans, ...options });
}

const listDetailTextsInTree = () =>
  DETAIL_TEXTS.filter((text) => getViewTreeContent().includes(text));

describe('for a free user', () => {
  test('shows the type, severity, summary and disclaimer', async () => {
    await renderResult();

    expect(screen.getByRole('heading', { name: 'Whitehead' })).toBeOnTheScreen();
    expect(screen.getByText('Mild')).toBeOnTheScreen();
    expect(screen.getByText(ANALYSIS.summary)).toBeOnTheScreen();
    expect(screen.getByText('For education only. Not a diagnosis.')).toBeOnTheScreen();
  });

  test('the locked details are absent from the view tree', async () => {
    await renderResult();

    expect(getButton('Unlock full details')).toBeOnTheScreen();
    expect(listDetailTextsInTree()).toEqual([]);
  });

  test('subscribing unlocks the details', async () => {
    await renderResult();

    await press('Unlock full details');
    await press('Subscribe');

    expect(screen.getByText(ANALYSIS.healingTimeline)).toBeOnTheScreen();
  });

  test('low confidence is pointed out', async () => {
    await renderResult({ analysis: { confidence: 'low' } });

    expect(screen.getByText('This one is hard to tell')).toBeOnTheScreen();
  });
});

describe('for a subscriber', () => {
  test('shows every section', async () => {
    await renderResult({}, { isSubscriber: true });

    expect(listDetailTextsInTree()).toEqual(DETAIL_TEXTS);
    expect(queryButton('Unlock full details')).toBeNull();
  });

  test('explains sections that the analysis left empty', async () => {
    const analysis = { causes: [], triggers: [], productSuggestions: [] };

    await renderResult({ analysis }, { isSubscriber: true });

    expect(screen.getByText("The photo doesn't point to a likely cause.")).toBeOnTheScreen();
    expect(screen.getByText(/No products are suggested/)).toBeOnTheScreen();
  });

  test('an expiry removes the details from the open screen', async () => {
    const app = await renderResult({}, { isSubscriber: true });

    await setBillingState(app, { subscription: 'expired' });

    expect(getButton('Unlock full details')).toBeOnTheScreen();
    expect(listDetailTextsInTree()).toEqual([]);
  });
});

describe('the professional-care banner', () => {
  test('is absent without a warning', async () => {
    await renderResult();

    expect(screen.queryByTestId('care-banner')).toBeNull();
  });

  test('gives a free user the reason, and is announced', async () => {
    await renderResult({ analysis: WARNING });

    expect(screen.getByText(WARNING.professionalReason)).toBeOnTheScreen();
    expect(listAnnouncements().join()).toContain('Have a professional look at this');
  });

  test('is raised by a warning sign that the user adds', async () => {
    await renderResult();

    await press(/^Any warning signs/);
    await press('Growing fast', 'checkbox');
    await press('Save');

    expect(screen.getByText('You noted: growing fast.')).toBeOnTheScreen();
  });

  test('names emergency services for spreading redness on a scan without analysis', async () => {
    await renderResult({ status: 'failed', warningSigns: ['spreading_redness'] });

    expect(screen.getByText('Get medical care today')).toBeOnTheScreen();
    expect(screen.getByText(/call emergency services/)).toBeOnTheScreen();
  });
});

describe('a locked scan', () => {
  test.each(['/scan/scan', '/photo/scan', '/analyzing/scan'])(
    'has none of its content in the view tree at %s',
    async (url) => {
      await renderResult({ note: 'Itchy' }, { url, laterScans: LATER_SCANS });

      expect(screen.getByText('Earlier scans are locked')).toBeOnTheScreen();
      expect(getViewTreeContent()).not.toMatch(/Whitehead|closed bump|Itchy|scan\.jpg/);
    },
  );

  test('still shows its warning', async () => {
    await renderResult({ analysis: WARNING }, { laterScans: LATER_SCANS });

    expect(screen.getByText(WARNING.professionalReason)).toBeOnTheScreen();
  });

  test('can be deleted, but its note cannot be edited', async () => {
    await renderResult({}, { laterScans: LATER_SCANS });

    await press('More actions');

    expect(getButton('Delete')).toBeEnabled();
    expect(queryButton('Edit note')).toBeNull();
  });
});

describe('a scan without analysis', () => {
  const SKIPPED_SCAN = { status: 'failed', failureReason: 'skipped' };

  test('gets its result from "Analyze"', async () => {
    await renderResult(SKIPPED_SCAN);

    await press('Analyze');

    expect(screen.getByText(ANALYSIS.summary)).toBeOnTheScreen();
  });

  test('opens the Paywall from "Analyze" at the weekly limit', async () => {
    await renderResult(SKIPPED_SCAN, { usedScanCount: 2 });

    await press('Analyze');

    expect(screen).toHavePathname('/paywall');
  });
});

describe('the photo', () => {
  test('opens full screen', async () => {
    await renderResult();

    await press(/^Open the photo full screen/);

    expect(screen.getByTestId('zoomable-photo')).toBeOnTheScreen();
  });

  test.each(['/scan/scan', '/photo/scan'])('is a placeholder at %s when missing', async (url) => {
    const app = await renderResult({}, { url });
    app.fileSystem.files.clear();

    await loadImages(app);

    expect(screen.getByText('Photo not available')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('a saved note appears on the screen', async () => {
    await renderResult();

    await press(/^Edit note/);
    await enterText('Note', 'Itchy in the evening');
    await press('Save');

    expect(getButton('Edit note, Itchy in the evening')).toBeOnTheScreen();
  });

  test('"Delete" removes the scan and its photo after a confirmation', async () => {
    const { fileSystem } = await renderResult();
    await selectMenuItem('Delete');
    expect(getSheetTitle()).toBe('Delete this scan?');

    await press('Delete');

    expect(getButton('Take your first scan')).toBeOnTheScreen();
    expect(fileSystem.files.size).toBe(0);
  });

  test('the scan can be moved to another bump', async () => {
    await renderResult({}, { laterScans: [{ bump: { label: 'Jaw' } }] });

    await selectMenuItem('Move to another bump');
    await press(/^Jaw/, 'radio');

    expect(getButton('View timeline, Jaw · 2 scans')).toBeOnTheScreen();
  });

  test('the scan can be moved to a new bump', async () => {
    await renderResult();

    await selectMenuItem('Move to another bump');
    await press('New bump');
    await enterText('Name it (optional)', 'Chin');
    await press('Save');

    expect(getButton('View timeline, Chin · 1 scan')).toBeOnTheScreen();
  });

  test('"Report" sends only the reason', async () => {
    const { httpClient } = await renderResult();
    await selectMenuItem('Report');
    expect(getButton('Send report')).toBeDisabled();

    await press("It's unsafe", 'radio');
    await press('Send report');

    expect(httpClient.listBodies('/reports')).toEqual([
      { anonymousUserId: expect.any(String), contentType: 'analysis', reason: 'unsafe' },
    ]);
  });

  test('a report that fails keeps its sheet open and says why', async () => {
    await renderResult({}, { isOnline: false });

    await selectMenuItem('Report');
    await press("It's unsafe", 'radio');
    await press('Send report');

    expect(getSheetTitle()).toBe('Report this result');
    expect(screen.getByText(/^Couldn't connect/)).toBeOnTheScreen();
  });
});
