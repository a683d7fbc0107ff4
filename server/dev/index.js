import { runCommand } from '../src/commandLine.js';
import { loadEnvironment, parseModelConfig } from '../src/config.js';
import { waitForShutdownSignal } from '../src/httpServer.js';
import { createModelClient } from '../src/model/createModelClient.js';
import { runDevServer } from './runDevServer.js';

const MODEL_SETTING_NAMES = ['MODEL_BASE_URL', 'MODEL_API_KEY', 'MODEL_NAME'];

await runCommand(async () => {
  const environment = loadEnvironment();
  const missingNames = MODEL_SETTING_NAMES.filter((name) => !environment[name]);
  if (missingNames.length > 0 && missingNames.length < MODEL_SETTING_NAMES.length) {
    console.warn(`Using sample results. Set ${missingNames.join(' and ')} to use a real model.`);
  }
  await runDevServer({
    environment,
    callModel:
      missingNames.length === 0 ? createModelClient(parseModelConfig(environment)) : undefined,
    shutdownSignal: waitForShutdownSignal(),
  });
});
