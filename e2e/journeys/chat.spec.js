const { readRows } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const { holdRequests, recordRequestBodies, setOffline } = require('../support/network');
const { createChinHistory, sendChatMessage } = require('../support/steps');

const QUESTION = 'Should I use a scrub?';

const getReplies = (app) => app.getText(/^A simple routine is usually the best start/);

async function openChat(app, options) {
  await app.launch({ isSubscriber: true, url: '/chat', ...options });
}

test('a message gets a reply with the disclaimer, and both survive a restart', async ({ app }) => {
  await openChat(app);
  const releaseRequests = await holdRequests(app, '/chat');

  await sendChatMessage(app, QUESTION);
  await expect(app.getText('Thinking…')).toBeVisible();
  await expect(app.getControl('Message', 'textbox')).toHaveValue('');
  releaseRequests();

  await expect(getReplies(app)).toBeVisible();
  await expect(app.getText('For education only, not medical advice.')).toBeVisible();
  await app.open('/chat');
  await expect(app.getText(QUESTION)).toBeVisible();
  await expect(getReplies(app)).toBeVisible();
});

test('a double tap on a starter question sends it once', async ({ app }) => {
  const requests = recordRequestBodies(app, '/chat');
  await openChat(app);

  await app.getControl('What does salicylic acid do?').dblclick();

  await expect(getReplies(app)).toBeVisible();
  expect(requests).toMatchObject([{ messages: [{ text: 'What does salicylic acid do?' }] }]);
});

test('the field stops at 1,000 characters and shows a counter', async ({ app }) => {
  await openChat(app);

  await app.getControl('Message', 'textbox').fill('a'.repeat(1001));

  await expect(app.getText('1000 / 1000')).toBeVisible();
});

test('an attached scan sends its analysis until it is removed', async ({ app }) => {
  const requests = recordRequestBodies(app, '/chat');
  await openChat(app, { history: createChinHistory({ severity: 'moderate' }) });

  await app.tap('Attach a scan');
  await app.tapInSheet(/^Ingrown hair/, 'radio');
  await sendChatMessage(app, QUESTION);
  await expect(getReplies(app)).toHaveCount(1);
  await app.tap('Remove the attached scan');
  await sendChatMessage(app, 'And in general?');
  await expect(getReplies(app)).toHaveCount(2);

  expect(requests.map(({ analysis }) => analysis?.bumpType)).toEqual(['Ingrown hair', undefined]);
});

test('"Retry" sends a failed message again without duplicating it', async ({ app }) => {
  await openChat(app, { fixtureName: 'serverError' });
  await sendChatMessage(app, QUESTION);
  await expect(app.getText('Not sent')).toBeVisible();
  await app.setDevSettings({ fixtureName: 'mild' });

  await app.tap('Retry');

  await expect(getReplies(app)).toBeVisible();
  await expect(app.getText(QUESTION)).toHaveCount(1);
  await expect(app.getText('Not sent')).toBeHidden();
});

test('clearing removes the conversation after confirmation', async ({ app }) => {
  await openChat(app, { history: { messages: [{ role: 'user', text: QUESTION }] } });

  await app.tap('Clear conversation');
  await app.tapInSheet('Clear');

  await expect(app.getControl('Ask about your skin', 'heading')).toBeVisible();
  expect(await readRows(app, 'chat_messages')).toEqual([]);
});

test('an emergency message shows the notice while offline', async ({ app }) => {
  await openChat(app);
  await expect(app.getControl('Message', 'textbox')).toBeVisible();
  await setOffline(app, true);

  await sendChatMessage(app, "My throat is swelling and I can't breathe");

  await expect(app.getText('Not sent')).toBeVisible();
  await expect(app.getText('This could be an emergency')).toBeInViewport();
});

test('reporting a reply sends the reason and none of its text', async ({ app }) => {
  const requests = recordRequestBodies(app, '/reports');
  await openChat(app, { history: { messages: [{ role: 'assistant', text: 'An earlier reply' }] } });

  await app.tap('Report');
  await app.tapInSheet("It's unsafe", 'radio');
  await app.tapInSheet('Send report');

  await expect(app.getText('Thanks. Your report was sent.')).toBeVisible();
  expect(requests).toEqual([
    { anonymousUserId: expect.any(String), contentType: 'chat_message', reason: 'unsafe' },
  ]);
});
