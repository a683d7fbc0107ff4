/** Links that leave the app. Returning from one does not trigger the app lock. */
export function createLinkService({ linking, billing, appLock }) {
  return {
    openSystemSettings: () => appLock.openExternalLink(() => linking.openSettings()),
    openSubscriptionPage: () =>
      appLock.openExternalLink(() => linking.openUrl(billing.getManagementUrl())),
    openUrl: (url) => appLock.openExternalLink(() => linking.openUrl(url)),
  };
}
