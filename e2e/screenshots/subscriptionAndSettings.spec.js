const { sendChatMessage } = require('../support/steps');
const { defineScene } = require('./capture');
const { MESSAGES, TYPICAL_HISTORY } = require('./histories');

function defineLaunchScene(name, options, expectedText, act) {
  defineScene(name, async (app) => {
    await app.launch(options);
    await act?.(app);
    return expectedText;
  });
}

const chat = { isSubscriber: true, url: '/chat' };
const conversation = { ...chat, history: { ...TYPICAL_HISTORY, messages: MESSAGES } };
const settings = { url: '/settings' };

defineLaunchScene('paywall', { url: '/paywall' }, '$4.99 / week');
defineLaunchScene('paywall-loading', { url: '/paywall', billing: { delayMs: 60_000 } }, 'Weekly');
defineLaunchScene(
  'paywall-failed',
  { url: '/paywall', billing: { failureCode: 'network' } },
  "Couldn't load the price",
  (app) => app.tap('Subscribe'),
);

defineLaunchScene('chat-locked', { url: '/chat' }, 'Unlock chat');
defineLaunchScene('chat-empty', chat, 'What does salicylic acid do?');
defineLaunchScene('chat-attach', conversation, 'Nodule', (app) => app.tap('Attach a scan'));
defineLaunchScene('chat', { ...conversation, url: '/scan/latest' }, 'Thinking…', async (app) => {
  await app.page.route('**/chat', () => {});
  await app.tap('Ask the assistant about this');
  await sendChatMessage(app, 'What about sunscreen?');
});
defineLaunchScene(
  'chat-emergency-failed',
  { ...conversation, fixtureName: 'serverError' },
  'Not sent',
  (app) => sendChatMessage(app, 'My throat is swelling up'),
);
defineLaunchScene(
  'chat-long-text',
  { ...chat, fixtureName: 'longText' },
  '1000 / 1000',
  async (app) => {
    await sendChatMessage(app, 'Tell me everything');
    await app.getText('For education only, not medical advice.').waitFor();
    await app.getControl('Message', 'textbox').fill('Très long 🙂 '.repeat(100).slice(0, 1000));
  },
);

defineLaunchScene('settings-free', settings, 'Free plan');
defineLaunchScene('settings-subscriber', { ...settings, isSubscriber: true }, 'Active', (app) =>
  app.tap(/^App lock/, 'switch'),
);
defineLaunchScene('export', settings, 'This file holds your private photos', (app) =>
  app.tap(/^Export data/),
);
defineLaunchScene('import-progress', settings, 'Importing… 0%', async (app) => {
  await app.tap('Import data');
  await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose file')]);
});
defineLaunchScene('import-failed', settings, 'Nothing was imported', async (app) => {
  await app.tap('Import data');
  await app.chooseFile('Choose file', {
    name: 'a.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('text'),
  });
});
defineLaunchScene('delete-all', settings, 'Delete all data?', (app) => app.tap('Delete all data'));
defineLaunchScene('locked', settings, 'Dapple is locked', async (app) => {
  await app.tap(/^App lock/, 'switch');
  await app.page.getByRole('switch', { checked: true }).waitFor();
  await app.setDevSettings({ authenticationResult: 'failure' });
  await app.open('/');
});

for (const topic of ['method', 'disclaimer', 'privacy', 'terms']) {
  defineLaunchScene(`about-${topic}`, { url: `/about/${topic}` }, 'About Dapple');
}

defineLaunchScene('recovery', {}, "Couldn't open your data", async (app) => {
  await app.page.evaluate(() =>
    globalThis.dappleDev.services.database.read((connection) =>
      connection.execAsync('PRAGMA user_version = 999'),
    ),
  );
  await app.page.reload();
});
