const IO_CAPABILITIES = [
  'fileSystem',
  'httpClient',
  'imageProcessor',
  'keyValueStorage',
  'notifications',
];
const SYNCHRONOUS_METHODS = ['getDocumentDirectoryUri', 'getCacheDirectoryUri', 'subscribeToTaps'];

const waitForever = () => new Promise(() => {});

/**
 * One run of the app on `devicePlatform`. The I/O calls of its `platform` pass through
 * `onCall(name)`, which may throw or terminate. After `terminate()`, no call starts or returns.
 */
export function createSimulatedProcess(devicePlatform) {
  let isTerminated = false;
  const simulatedProcess = {
    platform: { ...devicePlatform },
    onCall: null,
    terminate: () => void (isTerminated = true),
  };

  async function forwardCall(name, call) {
    if (!isTerminated) simulatedProcess.onCall?.(name);
    if (isTerminated) return waitForever();
    return call().finally(() => isTerminated && waitForever());
  }

  function wrapMethods(targetName, target) {
    const entries = Object.entries(target).map(([key, value]) =>
      typeof value === 'function' && !SYNCHRONOUS_METHODS.includes(key)
        ? [key, (...args) => forwardCall(`${targetName}.${key}`, () => target[key](...args))]
        : [key, value],
    );
    return Object.fromEntries(entries);
  }

  for (const name of IO_CAPABILITIES) {
    simulatedProcess.platform[name] = wrapMethods(name, devicePlatform[name]);
  }
  simulatedProcess.platform.openConnection = async () =>
    wrapMethods('connection', await devicePlatform.openConnection());
  return simulatedProcess;
}
