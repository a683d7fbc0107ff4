import { writeCacheFile } from '../../support/fakeMedia';
import { seedScans, seedUsage } from '../../support/seedScans';
import {
  FIRST_PAGE,
  captureDraft,
  getRemainingScanCount,
  launchApp,
  listFileUris,
  relaunchApp,
  submitScan,
  waitUntilIdle,
} from '../../support/testApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await launchApp({ isSubscriber: true });
  const bump = { label: 'SECRET label', reminderInterval: 'weekly' };
  const analysis = { summary: 'SECRET summary '.repeat(500) };
  await seedScans(app, [{ bumpId: 'chin', bump, note: 'SECRET note', analysis }]);
  await waitUntilIdle();
});

async function sendMessage(text) {
  await app.chat.sendMessage(text);
  await waitUntilIdle();
}

async function readDatabaseText() {
  const bytes = await app.database.read((connection) => connection.serializeAsync());
  return Buffer.from(bytes).toString('latin1');
}

async function expectNoData() {
  expect(await app.scanReader.countRecords()).toEqual({ bumpCount: 0, scanCount: 0 });
  expect(await app.chat.listMessages(FIRST_PAGE)).toEqual([]);
  expect(await app.capture.getDraft()).toBeNull();
  expect(listFileUris(app)).toEqual([]);
}

test('deletes scans, the draft, the chat and their files', async () => {
  await captureDraft(app);
  await sendMessage('Hello');
  await app.dataEraser.deleteAllData();

  await expectNoData();
});

test('deletes exports and cached images', async () => {
  writeCacheFile(app.platform.fileSystem, 'Exports', 'backup');
  await app.dataEraser.deleteAllData();

  expect(listFileUris(app)).toEqual([]);
  expect(app.platform.imageProcessor.cacheClearCount).toBe(1);
});

test('cancels scheduled reminders and dismisses delivered ones', async () => {
  const { notifications } = app.platform;
  expect(notifications.scheduled.size).toBe(4);
  await app.dataEraser.deleteAllData();

  expect(notifications.scheduled.size).toBe(0);
  expect(notifications.dismissCount).toBe(1);
});

test('turns the app lock off', async () => {
  await app.appLock.setEnabled(true);
  await app.dataEraser.deleteAllData();

  expect(app.appState.store.getState().isAppLockEnabled).toBe(false);
});

test('keeps the allowance, the disclaimer acceptance and the subscription', async () => {
  const disclaimerAcceptedAt = '2026-06-01T12:00:00.000Z';
  await app.appState.update({ disclaimerAcceptedAt });
  await seedUsage(app, 2);
  await app.dataEraser.deleteAllData();
  app = await relaunchApp(app);

  expect(await getRemainingScanCount(app)).toBe(0);
  expect(app.appState.store.getState()).toMatchObject({ disclaimerAcceptedAt, isSubscriber: true });
});

test('requests in flight write nothing back', async () => {
  const releaseAnalysis = app.platform.httpClient.holdReply('/analyze');
  const releaseChat = app.platform.httpClient.holdReply('/chat');
  await submitScan(app);
  await sendMessage('Hello');
  await app.dataEraser.deleteAllData();
  releaseAnalysis();
  releaseChat();
  await waitUntilIdle();

  await expectNoData();
});

describe('the database file', () => {
  test('holds the text before deletion', async () => {
    expect(await readDatabaseText()).toContain('SECRET note');
  });

  test('holds no text after all data is deleted', async () => {
    await sendMessage('SECRET message');
    await app.dataEraser.deleteAllData();

    expect(await readDatabaseText()).not.toContain('SECRET');
  });

  test('holds no text of a deleted bump or a cleared conversation', async () => {
    await sendMessage('SECRET message');
    await app.scanEditor.deleteBump('chin');
    await app.chat.clearConversation();

    expect(await readDatabaseText()).not.toContain('SECRET');
  });
});
