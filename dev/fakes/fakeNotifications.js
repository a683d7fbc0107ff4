/** Keeps scheduled notifications in memory. `tapNext` simulates a tap on the earliest one. */
export function createFakeNotifications() {
  const scheduled = new Map();
  const listeners = new Set();
  const listScheduled = () => [...scheduled.values()].sort((a, b) => a.date - b.date);

  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    listScheduledIds: async () => [...scheduled.keys()],
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    dismissDelivered: async () => {},
    listScheduled,

    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    tapNext() {
      const [next] = listScheduled();
      if (next) listeners.forEach((listener) => listener(next.bumpId));
    },
  };
}
