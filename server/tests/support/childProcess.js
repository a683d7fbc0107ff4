import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// An empty value counts as unset, and takes precedence over a developer's own server/.env.
const CLEARED_SETTINGS = {
  DATABASE_URL: '',
  MODEL_BASE_URL: '',
  MODEL_API_KEY: '',
  MODEL_NAME: '',
  USAGE_HASH_SECRET: '',
  TRUST_PROXY: '',
  LOG_LEVEL: '',
};

/** Starts an entry point in its own process, which ends with the current test. */
export function startScript(commandArguments, settings) {
  const child = spawn(process.execPath, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...CLEARED_SETTINGS, HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  onTestFinished(async () => {
    child.kill();
    await result;
  });

  async function waitForOutput(pattern) {
    await expect.poll(() => output.stdout + output.stderr).toMatch(pattern);
    return (output.stdout + output.stderr).match(pattern);
  }
  return { child, result, waitForOutput };
}

export function runScript(commandArguments, settings) {
  return startScript(commandArguments, settings).result;
}
