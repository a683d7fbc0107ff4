const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(timeZone) {
  if (timeZone) process.env.TZ = timeZone;
  else delete process.env.TZ;
}

/**
 * A Jest environment with a global `setTimeZone(name)`. A test file sees only a copy of
 * `process.env`, so the runtime's time zone has to be changed from outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(this.originalTimeZone);
    await super.teardown();
  }
};
