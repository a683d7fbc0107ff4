import { screen } from 'expo-router/testing-library';
import { buildAnalysis } from '../fixtures/analysis';
import { takeConsoleMessages } from '../support/consoleGuard';
import { renderApp } from '../support/renderApp';
import { advanceTime, applyChange, enterText, press, setOnline } from '../support/screenActions';
import { getButton, listAnnouncements, listScanRowLabels } from '../support/screenQueries';

const NOT_SKIN_REPLY = { data: buildAnalysis({ notSkin: true }) };
const NOT_SKIN_TITLE = "This doesn't look like skin; try a closer, well-lit photo";

const getResultTitle = () => screen.getByRole('heading', { name: 'Whitehead' });

async function renderPreview(options) {
  const app = await renderApp({ url: '/capture', ...options });
  await press('Library');
  return app;
}

async function analyzeWithReplies(...replies) {
  const app = await renderPreview();
  app.httpClient.queueReply('/analyze', ...replies);
  await press('Analyze');
  return app;
}

/** Resolves with `release(reply)`, which ends the request. */
async function analyzeWithHeldReply() {
  const app = await renderPreview();
  const release = app.httpClient.holdReply('/analyze');
  await press('Analyze');
  return release;
}

describe('while the request is in flight', () => {
  test('the progress is shown and announced', async () => {
    await analyzeWithHeldReply();

    expect(screen.getByRole('heading', { name: 'Analyzing your photo' })).toBeOnTheScreen();
    expect(listAnnouncements()).toContain('Analyzing your photo');
  });

  test('the reply opens the result', async () => {
    const release = await analyzeWithHeldReply();

    await applyChange(release);

    expect(getResultTitle()).toBeOnTheScreen();
  });

  test('the arrival of the result is announced', async () => {
    const release = await analyzeWithHeldReply();

    await applyChange(release);

    expect(listAnnouncements().join()).toContain('Whitehead');
  });

  test('after "Close", the result arrives on Home and is charged once', async () => {
    const release = await analyzeWithHeldReply();
    await press('Close');
    expect(listScanRowLabels()).toEqual(['Saved photo, Face · Today, Analyzing']);

    await applyChange(release);

    expect(listScanRowLabels()).toEqual(['Whitehead, Face · Today, Mild']);
    expect(screen.getByText('1 free scan left this week')).toBeOnTheScreen();
  });
});

test('"Back" from the result leads to Home, not to Capture', async () => {
  await analyzeWithReplies();

  await press('Back');

  expect(screen).toHavePathname('/');
});

describe('a failed request', () => {
  test.each([
    ['That took too long', { errorCode: 'ECONNABORTED' }],
    ["Couldn't connect", { errorCode: 'ERR_NETWORK' }],
    ["Analysis isn't available right now", { status: 503 }],
    ["Couldn't read the result", { status: 422 }],
    ['This photo is too large', { status: 413 }],
    ["The server didn't accept this photo", { status: 400 }],
  ])('shows and announces "%s" for %j', async (expectedTitle, reply) => {
    await analyzeWithReplies(reply);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listAnnouncements()).toContain(expectedTitle);
  });

  test.each([503, 422])('with status %i is sent again by "Retry"', async (status) => {
    await analyzeWithReplies({ status });

    await press('Retry');

    expect(getResultTitle()).toBeOnTheScreen();
  });

  test('is sent again by itself after the backoff', async () => {
    const app = await analyzeWithReplies({ status: 503 });

    await advanceTime(app, 15_000);

    expect(getResultTitle()).toBeOnTheScreen();
  });

  test('can be saved without analysis', async () => {
    await analyzeWithReplies({ status: 503 });

    await press('Save photo without analysis');

    expect(screen.getByText('Saved without analysis')).toBeOnTheScreen();
    expect(getButton('Analyze')).toBeEnabled();
  });

  test('with status 429 says when it will be tried again', async () => {
    await analyzeWithReplies({ status: 429, headers: { 'retry-after': '7200' } });

    expect(screen.getByText('Your photo is saved. Next try: Today, 2:00 pm.')).toBeOnTheScreen();
  });
});

describe('a photo that is not skin', () => {
  test('gets its message and leaves the allowance unchanged', async () => {
    await analyzeWithReplies(NOT_SKIN_REPLY);
    expect(screen.getByText(NOT_SKIN_TITLE)).toBeOnTheScreen();

    await press('Close');

    expect(screen.getByText('2 free scans left this week')).toBeOnTheScreen();
  });

  test('passes its warning signs on to the retaken photo', async () => {
    const scan = {
      id: 'scan',
      status: 'failed',
      failureReason: 'not_skin',
      warningSigns: ['fever'],
    };
    await renderApp({ url: '/analyzing/scan', scans: [scan] });

    await press('Retake');
    await press('Library');

    expect(screen.getByText('Get medical care today')).toBeOnTheScreen();
  });

  test('is deleted by "Retake", which keeps the name of the bump', async () => {
    const app = await renderPreview();
    app.httpClient.queueReply('/analyze', NOT_SKIN_REPLY);
    await enterText('Name it (optional)', 'Elbow');
    await press('Analyze');

    await press('Retake');
    await press('Library');

    expect(screen.getByDisplayValue('Elbow')).toBeOnTheScreen();
    expect(await app.scanReader.countRecords()).toEqual({ bumpCount: 0, scanCount: 0 });
  });
});

test('an offline scan waits, and completes when the connection returns', async () => {
  const app = await renderPreview({ isOnline: false });
  await press('Analyze');
  expect(screen.getByText("Saved for when you're online")).toBeOnTheScreen();

  await setOnline(app, true);

  expect(getResultTitle()).toBeOnTheScreen();
});

test('a scan beyond the allowance waits, and completes after subscribing', async () => {
  const scans = [{ id: 'scan', status: 'pending' }];
  await renderApp({ url: '/analyzing/scan', scans, usedScanCount: 2 });
  expect(screen.getByText('Waiting for a free scan')).toBeOnTheScreen();

  await press('Go unlimited');
  await press('Subscribe');

  expect(getResultTitle()).toBeOnTheScreen();
});

test('a missing photo file offers "Retake"', async () => {
  await renderApp({
    url: '/analyzing/scan',
    scans: [{ id: 'scan', status: 'pending' }],
    beforeLaunch: ({ fileSystem }) => fileSystem.files.clear(),
  });

  expect(screen.getByText('The photo is missing')).toBeOnTheScreen();
  expect(getButton('Retake')).toBeEnabled();
});

test('a full disk pauses the analysis and names the cause', async () => {
  const app = await renderPreview();
  app.fileSystem.freeBytes = 0;

  await press('Analyze');

  expect(screen.getByText('The analysis has paused')).toBeOnTheScreen();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('0 bytes free')]);
});
