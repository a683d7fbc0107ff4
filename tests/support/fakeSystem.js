// Fakes of the operating system's capabilities. Their data properties are for tests to read and set.

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The time stands still until a test changes it. */
export function createFakeClock(now) {
  let time = new Date(now).getTime();
  return {
    getNow: () => new Date(time),
    setNow: (date) => void (time = new Date(date).getTime()),
    advance: (durationMs) => void (time += durationMs),
  };
}

export function createFakeConnectivity(isOnline) {
  const emitter = createEmitter();
  return {
    isOnline: async () => isOnline,

    /** Like NetInfo, this reports the current state to a new listener. */
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },

    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}

export function createFakeLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setState: emit };
}

export function createFakeKeyValueStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

export function createFakeAuthentication() {
  const authentication = {
    isPasscodeSet: true,
    shouldSucceed: true,
    promptCount: 0,
    hasPasscode: async () => authentication.isPasscodeSet,
    async authenticate() {
      authentication.promptCount += 1;
      return authentication.shouldSucceed;
    },
  };
  return authentication;
}

export function createFakeNotifications() {
  const tapEmitter = createEmitter();
  const notifications = {
    isPermissionGranted: true,
    /** Notification ID to `{id, bumpId, date, title, body}`. */
    scheduled: new Map(),
    dismissCount: 0,
    hasPermission: async () => notifications.isPermissionGranted,
    requestPermission: async () => notifications.isPermissionGranted,
    listScheduledIds: async () => [...notifications.scheduled.keys()],
    schedule: async (request) => void notifications.scheduled.set(request.id, request),
    cancel: async (id) => void notifications.scheduled.delete(id),
    dismissDelivered: async () => void (notifications.dismissCount += 1),
    subscribeToTaps: tapEmitter.subscribe,
    /** Simulates a tap on the reminder for `bumpId`. */
    emitTap: tapEmitter.emit,
  };
  return notifications;
}

export function createFakeLinking() {
  const linking = {
    openedUrls: [],
    settingsOpenCount: 0,
    openUrl: async (url) => void linking.openedUrls.push(url),
    openSettings: async () => void (linking.settingsOpenCount += 1),
  };
  return linking;
}

export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    isEnabled: false,
    setEnabled: async (isEnabled) => void (screenPrivacy.isEnabled = isEnabled),
  };
  return screenPrivacy;
}
