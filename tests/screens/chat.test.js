import { screen } from 'expo-router/testing-library';
import { insertMessage } from '../../services/database/chatRepository';
import { DEFAULT_CHAT_REPLY } from '../support/fakeHttpClient';
import { renderApp } from '../support/renderApp';
import {
  applyChange,
  enterText,
  press,
  pressTwice,
  setBillingState,
  setOnline,
} from '../support/screenActions';
import {
  getButton,
  getViewTreeContent,
  listAnnouncements,
  queryButton,
} from '../support/screenQueries';

const QUESTION = 'Is it fine to use sunscreen?';
const EMERGENCY_MESSAGE = "My throat is swelling and I can't breathe";
const EMERGENCY_TITLE = 'This could be an emergency';

const renderChat = (options) => renderApp({ url: '/chat', isSubscriber: true, ...options });

function renderWithMessage(message, options) {
  const storeMessage = ({ database, clock }) =>
    database.write((connection) =>
      insertMessage(connection, {
        id: 'message',
        scanId: null,
        createdAt: clock.getNow().toISOString(),
        status: 'sent',
        ...message,
      }),
    );
  return renderChat({ beforeLaunch: storeMessage, ...options });
}

async function sendMessage(text = QUESTION) {
  await enterText('Message', text);
  await press('Send');
}

describe('without a subscription', () => {
  test('a link shows the locked state and no stored message', async () => {
    await renderWithMessage({ role: 'user', text: QUESTION }, { isSubscriber: false });

    expect(getButton('Unlock chat')).toBeOnTheScreen();
    expect(getViewTreeContent()).not.toContain(QUESTION);
  });

  test('an expiry locks the open conversation', async () => {
    const app = await renderWithMessage({ role: 'user', text: QUESTION });

    await setBillingState(app, { subscription: 'expired' });

    expect(getButton('Unlock chat')).toBeOnTheScreen();
    expect(getViewTreeContent()).not.toContain(QUESTION);
  });
});

describe('sending', () => {
  test('a starter question is sent as a message', async () => {
    const { httpClient } = await renderChat();

    await press('What does salicylic acid do?');

    expect(httpClient.listBodies('/chat')).toMatchObject([
      { messages: [{ role: 'user', text: 'What does salicylic acid do?' }] },
    ]);
  });

  test('"Send" is disabled for a blank message', async () => {
    await renderChat();

    await enterText('Message', '  ');

    expect(getButton('Send')).toBeDisabled();
  });

  test('the field counts characters near its limit', async () => {
    await renderChat();

    await enterText('Message', 'a'.repeat(950));

    expect(screen.getByText('950 / 1000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveProp('maxLength', 1000);
  });

  test('the field clears and "Thinking…" shows until the reply arrives', async () => {
    const { httpClient } = await renderChat();
    const release = httpClient.holdReply('/chat');
    await sendMessage();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(screen.getByText('Thinking…')).toBeOnTheScreen();

    await applyChange(release);

    expect(screen.queryByText('Thinking…')).toBeNull();
  });

  test('a double tap sends one message', async () => {
    const { httpClient } = await renderChat();
    await enterText('Message', QUESTION);

    await pressTwice('Send');

    expect(httpClient.listBodies('/chat')).toHaveLength(1);
  });
});

describe('a reply', () => {
  test('is selectable and ends with the disclaimer', async () => {
    await renderChat();

    await sendMessage();

    expect(screen.getByText(DEFAULT_CHAT_REPLY)).toHaveProp('selectable', true);
    expect(screen.getByText('For education only, not medical advice.')).toBeOnTheScreen();
  });

  test('is announced when it arrives', async () => {
    const { httpClient } = await renderChat();
    const release = httpClient.holdReply('/chat');
    await sendMessage();

    await applyChange(release);

    expect(listAnnouncements()).toContain(DEFAULT_CHAT_REPLY);
  });

  test('is not announced when Chat opens later', async () => {
    await renderWithMessage({ role: 'assistant', text: DEFAULT_CHAT_REPLY });

    expect(screen.getByText(DEFAULT_CHAT_REPLY)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([]);
  });

  test('can be reported', async () => {
    const { httpClient } = await renderWithMessage({ role: 'assistant', text: DEFAULT_CHAT_REPLY });

    await press('Report');
    await press("It's inaccurate", 'radio');
    await press('Send report');

    expect(httpClient.listBodies('/reports')).toMatchObject([
      { contentType: 'chat_message', reason: 'inaccurate' },
    ]);
  });
});

describe('a failed message', () => {
  test.each([
    [503, 'Something went wrong on our side. Please try again.'],
    [422, "The assistant couldn't answer that. Try asking it another way."],
  ])('is marked, with the reason for status %i', async (status, expectedMessage) => {
    const { httpClient } = await renderChat();
    httpClient.queueReply('/chat', { status });

    await sendMessage();

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not duplicated by "Retry"', async () => {
    const app = await renderChat({ isOnline: false });
    await sendMessage();
    await setOnline(app, true);

    await press('Retry');

    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.getByText(DEFAULT_CHAT_REPLY)).toBeOnTheScreen();
  });

  test('results from a termination during the request', async () => {
    await renderWithMessage({ role: 'user', text: QUESTION, status: 'sending' });

    expect(getButton('Retry')).toBeEnabled();
  });
});

describe('the emergency notice', () => {
  test('appears and is announced, also offline', async () => {
    await renderChat({ isOnline: false });

    await sendMessage(EMERGENCY_MESSAGE);

    expect(screen.getByText(EMERGENCY_TITLE)).toBeOnTheScreen();
    expect(listAnnouncements().join()).toContain(EMERGENCY_TITLE);
  });

  test('appears for typed text while an earlier reply blocks sending', async () => {
    const { httpClient } = await renderChat();
    httpClient.holdReply('/chat');
    await sendMessage();

    await enterText('Message', EMERGENCY_MESSAGE);

    expect(screen.getByText(EMERGENCY_TITLE)).toBeOnTheScreen();
  });

  test('of an earlier conversation is not announced again when Chat opens', async () => {
    await renderWithMessage({ role: 'user', text: EMERGENCY_MESSAGE });

    expect(screen.getByText(EMERGENCY_TITLE)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([]);
  });
});

describe('an attached scan', () => {
  const scans = [{ id: 'scan' }];

  test('comes from "Ask the assistant about this", and its analysis is sent', async () => {
    const { httpClient } = await renderChat({ url: '/scan/scan', scans });

    await press('Ask the assistant about this');
    await press('How should I care for this bump?');

    expect(httpClient.listBodies('/chat')).toMatchObject([{ analysis: { bumpType: 'Whitehead' } }]);
  });

  test('is kept through the Paywall for a free user', async () => {
    await renderChat({ url: '/scan/scan', scans, isSubscriber: false });

    await press('Ask the assistant about this');
    await press('Subscribe');

    expect(screen.getByText('About: Whitehead · Yesterday')).toBeOnTheScreen();
  });

  test('is not sent after it was removed', async () => {
    const { httpClient } = await renderChat({ scans });
    await press('Attach a scan');
    await press(/^Whitehead/, 'radio');

    await press('Remove the attached scan');
    await sendMessage();

    expect(httpClient.listBodies('/chat')[0]).not.toHaveProperty('analysis');
  });

  test('cannot be picked before there is a result', async () => {
    await renderChat();

    await press('Attach a scan');

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });
});

test('"Clear conversation" also discards a reply that arrives later', async () => {
  const { httpClient } = await renderChat();
  const release = httpClient.holdReply('/chat');
  await sendMessage();

  await press('Clear conversation');
  await press('Clear');
  await applyChange(release);

  expect(screen.queryAllByTestId('chat-message')).toEqual([]);
  expect(queryButton('Clear conversation')).toBeNull();
});
