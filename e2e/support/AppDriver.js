const { randomUUID } = require('node:crypto');
const path = require('node:path');
const { expect } = require('@playwright/test');
const { API_URL } = require('./addresses');

const getPhotoPath = (name) => path.join(__dirname, '../../dev/photos', `${name}.jpg`);

/** Drives the browser preview through its controls, and its fakes through `dappleDev`. */
class AppDriver {
  constructor(page) {
    this.page = page;
  }

  /**
   * Opens a fresh install.
   *
   * @param {object} [options] Any other option is a dev setting, such as `fixtureName`.
   * @param {object} [options.history] Records for `seedHistory`; the result holds their IDs.
   */
  async launch({
    hasAcceptedDisclaimer = true,
    isSubscriber,
    history,
    url = '/',
    ...settings
  } = {}) {
    const now = new Date().toISOString();
    const billing = { subscription: isSubscriber ? 'active' : 'none', ...settings.billing };
    const storage = {
      'dapple.devSettings': { state: { apiUrl: API_URL, ...settings, billing }, version: 0 },
    };
    if (hasAcceptedDisclaimer) {
      storage['dapple.appState'] = {
        disclaimerAcceptedAt: now,
        anonymousUserId: randomUUID(),
        isSubscriber: Boolean(isSubscriber),
        entitlementCheckedAt: now,
      };
    }
    await this.page.addInitScript((entries) => {
      for (const [key, value] of Object.entries(entries)) {
        if (!localStorage.getItem(key)) localStorage.setItem(key, JSON.stringify(value));
      }
    }, storage);
    await this.open(url);
    return history && this.seedHistory(history);
  }

  /** Starts the app again at `url`, as a deep link does. Stored data stays. */
  async open(url) {
    await this.page.goto(url);
    await this.page.waitForFunction(
      () => globalThis.dappleDev?.services.launcher.store.getState().refreshCount > 0,
    );
  }

  seedHistory(history) {
    return this.page.evaluate((records) => globalThis.dappleDev.seedHistory(records), history);
  }

  setDevSettings(changes) {
    return this.page.evaluate((values) => {
      globalThis.dappleDev.settings.setState(values);
      globalThis.dappleDev.services.launcher.refresh();
    }, changes);
  }

  setBillingState(changes) {
    return this.page.evaluate(
      (values) => globalThis.dappleDev.services.billing.setState(values),
      changes,
    );
  }

  /** Moves the app to the background ('hidden') or the foreground ('visible'). */
  setVisibility(visibilityState) {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  /** Finds a control by its exact label, or by a regular expression. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Finds visible text. Screens lower in the stack stay in the document, hidden. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tap(name, role) {
    return this.getControl(name, role).click();
  }

  tapInSheet(name, role = 'button') {
    return this.page.getByRole('dialog').getByRole(role, { name, exact: true }).click();
  }

  /** Taps the control `name`, and answers the file chooser with a path or a file payload. */
  async chooseFile(name, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(file);
  }

  /** Goes from Home to the preview of a photo. */
  async previewPhoto({ file = getPhotoPath('light_week_1'), source = 'Library' } = {}) {
    await this.tap('New scan');
    await this.chooseFile(source, file);
    await expect(this.getControl('Analyze')).toBeVisible();
  }

  /** Goes from Home to "Analyze". */
  async analyzePhoto(options) {
    await this.previewPhoto(options);
    await this.tap('Analyze');
  }
}

module.exports = { AppDriver, getPhotoPath };
