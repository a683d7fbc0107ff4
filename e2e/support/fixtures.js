const { test: baseTest, expect } = require('@playwright/test');
const { AppDriver } = require('./AppDriver');

// Chromium logs every failed request, and some tests fail requests on purpose.
const isNetworkLog = (text) => text.startsWith('Failed to load resource');

/** Adds `app`, and fails any test during which the page logs a warning or an error. */
const test = baseTest.extend({
  async app({ page }, provide) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !isNetworkLog(message.text())) problems.push(message.text());
    });
    await provide(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { test, expect };
