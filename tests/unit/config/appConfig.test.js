import { spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const PRINT_APP_NAME = "console.log(require('expo/config').getConfig('.').exp.name)";

// Runs in a child process, as in a build: under Jest, Babel rewrites EXPO_PUBLIC_ variables.
function loadAppConfig(env) {
  return spawnSync(process.execPath, ['--eval', PRINT_APP_NAME], {
    cwd: PROJECT_ROOT,
    env,
    encoding: 'utf8',
  });
}

test('a production build fails without EXPO_PUBLIC_API_URL', () => {
  expect(loadAppConfig({ NODE_ENV: 'production' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL is not set'),
  });
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'a production build fails when EXPO_PUBLIC_API_URL is %s',
  (apiUrl) => {
    expect(loadAppConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`must be an HTTPS URL, but it is "${apiUrl}"`),
    });
  },
);

test('a production build accepts an HTTPS address', () => {
  const env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

  expect(loadAppConfig(env)).toMatchObject({ status: 0, stdout: 'Dapple\n' });
});

test('a development build needs no address', () => {
  expect(loadAppConfig({ NODE_ENV: 'development' })).toMatchObject({
    status: 0,
    stdout: 'Dapple\n',
  });
});
