/** Records and logs links instead of opening them. */
export function createFakeLinking() {
  const openedUrls = [];

  async function openUrl(url) {
    openedUrls.push(url);
    console.info(`A phone would open ${url}`);
  }

  return { openedUrls, openUrl, openSettings: () => openUrl('app-settings:') };
}
