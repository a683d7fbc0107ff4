import { createServices } from '../../../services/createServices';
import { createTestPlatform } from '../../support/createTestPlatform';
import { seedScans } from '../../support/seedScans';
import { advanceTime, launchApp, launchOnPlatform, relaunchApp } from '../../support/testApp';

jest.mock('../../../utils/logError');
jest.useFakeTimers();

test('the anonymous user ID is created once', async () => {
  const app = await launchApp();
  const { anonymousUserId } = app.appState.store.getState();

  expect(anonymousUserId).toEqual(expect.any(String));
  expect((await relaunchApp(app)).appState.store.getState()).toMatchObject({ anonymousUserId });
});

test('launch sends no request', async () => {
  expect((await launchApp()).platform.httpClient.requests).toEqual([]);
});

test('launch excludes the documents from backups', async () => {
  const platform = createTestPlatform();
  const spy = jest.spyOn(platform.fileSystem, 'excludeDocumentsFromBackup');
  await launchOnPlatform(platform);

  expect(spy).toHaveBeenCalledTimes(1);
});

test('launch can be repeated after the database failed to open', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform, 'openConnection').mockRejectedValueOnce(new Error('Unable to open'));
  const { launcher, scanReader } = createServices(platform);
  await expect(launcher.launch()).rejects.toThrow('Unable to open');
  await launcher.launch();

  expect(await scanReader.countRecords()).toEqual({ bumpCount: 0, scanCount: 0 });
});

test('scans can be read when every write at launch fails', async () => {
  const app = await launchApp();
  await seedScans(app, [{ id: 'scan' }]);
  const { fileSystem, keyValueStorage, openConnection } = app.platform;
  const error = new Error('ENOSPC');
  jest.spyOn(await openConnection(), 'runAsync').mockRejectedValue(error);
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(error);
  jest.spyOn(fileSystem, 'deleteDirectory').mockRejectedValue(error);
  jest.spyOn(fileSystem, 'excludeDocumentsFromBackup').mockRejectedValue(error);

  expect(await (await relaunchApp(app)).scanReader.getScan('scan')).toMatchObject({ id: 'scan' });
});

test('screens are refreshed at local midnight', async () => {
  const app = await launchApp({ now: new Date(2026, 11, 31, 23, 59) });
  await advanceTime(app, 59_999);
  expect(app.launcher.store.getState().refreshCount).toBe(1);
  await advanceTime(app, 1);
  expect(app.launcher.store.getState().refreshCount).toBe(2);
});

test('stop leaves no timer', async () => {
  (await launchApp()).launcher.stop();

  expect(jest.getTimerCount()).toBe(0);
});
