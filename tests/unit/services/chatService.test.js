import { buildAnalysis } from '../../fixtures/analysis';
import { DEFAULT_CHAT_REPLY } from '../../support/fakeHttpClient';
import { seedScans } from '../../support/seedScans';
import { FIRST_PAGE, launchApp, relaunchApp, waitUntilIdle } from '../../support/testApp';

jest.useFakeTimers();

let app;
let httpClient;

beforeEach(async () => {
  app = await launchApp({ isSubscriber: true });
  httpClient = app.platform.httpClient;
});

const getLastBody = () => httpClient.listBodies('/chat').at(-1);

async function sendMessage(text) {
  const { delivery } = await app.chat.sendMessage(text);
  await delivery;
}

/** Resolves with the stored message, whose request has failed. */
async function sendFailingMessage(text) {
  httpClient.queueReply('/chat', { status: 502 });
  await expect(sendMessage(text)).rejects.toMatchObject({ code: 'server_error' });
  const [message] = await app.chat.listMessages(FIRST_PAGE);
  return message;
}

/** Resolves with `[status, text]` for each message, oldest first. */
async function listConversation() {
  const messages = await app.chat.listMessages(FIRST_PAGE);
  return messages.reverse().map(({ status, text }) => [status, text]);
}

const buildExchange = (text) => [
  ['sent', text],
  ['sent', DEFAULT_CHAT_REPLY],
];

test('stores the message and its reply', async () => {
  await sendMessage(' Hello\n');

  expect(await listConversation()).toEqual(buildExchange('Hello'));
});

test('keeps the order when the clock moves back', async () => {
  await sendMessage('First');
  app.platform.clock.advance(-3_600_000);
  await sendMessage('Second');

  expect(await listConversation()).toEqual([...buildExchange('First'), ...buildExchange('Second')]);
});

test('rejects a free user without a request', async () => {
  app = await launchApp();

  await expect(sendMessage('Hello')).rejects.toMatchObject({ code: 'subscription_required' });
  expect(app.platform.httpClient.requests).toEqual([]);
});

describe('the context', () => {
  test('is the last 20 messages, ending with the new one', async () => {
    for (let index = 1; index <= 12; index += 1) await sendMessage(`Question ${index}`);

    const { messages } = getLastBody();
    expect(messages).toHaveLength(20);
    expect(messages[1]).toEqual({ role: 'user', text: 'Question 3' });
    expect(messages[19]).toEqual({ role: 'user', text: 'Question 12' });
  });

  test('omits failed messages', async () => {
    await sendFailingMessage('First');
    await sendMessage('Second');

    expect(getLastBody().messages).toEqual([{ role: 'user', text: 'Second' }]);
  });

  test("has the attached scan's analysis, without its label, note or warning signs", async () => {
    await seedScans(app, [
      { id: 'scan', bump: { label: 'Chin' }, note: 'Itchy', warningSigns: ['fever'] },
    ]);
    app.chat.attachScan('scan');
    await sendMessage('Hello');

    expect(getLastBody()).toEqual({
      anonymousUserId: app.appState.store.getState().anonymousUserId,
      messages: [{ role: 'user', text: 'Hello' }],
      analysis: buildAnalysis(),
    });
  });

  test('has no analysis when the attached scan was deleted', async () => {
    await seedScans(app, [{ id: 'scan' }]);
    app.chat.attachScan('scan');
    await app.scanEditor.deleteScan('scan');
    await sendMessage('Hello');

    expect(getLastBody()).not.toHaveProperty('analysis');
  });
});

describe('a failed message', () => {
  test('stays in the conversation', async () => {
    await sendFailingMessage('Hello');

    expect(await listConversation()).toEqual([['failed', 'Hello']]);
  });

  test('moves to the end on retry, without a duplicate', async () => {
    const message = await sendFailingMessage('First');
    await sendMessage('Second');
    await app.chat.retryMessage(message);
    await waitUntilIdle();

    expect(await listConversation()).toEqual([
      ...buildExchange('Second'),
      ...buildExchange('First'),
    ]);
  });

  test('gets one reply when it is retried twice at once', async () => {
    const message = await sendFailingMessage('Hello');
    await Promise.all([app.chat.retryMessage(message), app.chat.retryMessage(message)]);
    await waitUntilIdle();

    expect(await listConversation()).toEqual(buildExchange('Hello'));
  });

  test('is not restored by a retry after clearing', async () => {
    const message = await sendFailingMessage('Hello');
    await app.chat.clearConversation();
    await app.chat.retryMessage(message);
    await waitUntilIdle();

    expect(await listConversation()).toEqual([]);
  });
});

describe('a message in flight', () => {
  let release;
  let delivery;

  beforeEach(async () => {
    release = httpClient.holdReply('/chat');
    ({ delivery } = await app.chat.sendMessage('Hello'));
    await waitUntilIdle();
  });

  test('is failed after a termination', async () => {
    app = await relaunchApp(app);

    expect(await listConversation()).toEqual([['failed', 'Hello']]);
  });

  test.each([200, 502])('is discarded by clearing when the status is %i', async (status) => {
    await app.chat.clearConversation();
    release({ status });
    await delivery;

    expect(await listConversation()).toEqual([]);
  });
});
