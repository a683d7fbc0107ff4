/** NetInfo's browser version listens to `navigator.connection`, which can miss a reconnection. */
export const browserConnectivity = {
  isOnline: async () => navigator.onLine,

  subscribe(listener) {
    const controller = new AbortController();
    const notify = () => listener(navigator.onLine);
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    notify();
    return () => controller.abort();
  },
};
