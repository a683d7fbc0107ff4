const { AssertionError } = require('node:assert');

/** Runs `check` and prints its result. A failed assertion sets the exit code; later checks still run. */
async function runCheck(description, check) {
  try {
    await check();
    console.log(`ok    ${description}`);
  } catch (error) {
    if (!(error instanceof AssertionError)) {
      throw error;
    }
    console.error(`FAIL  ${description}\n${error.message.replace(/^/gm, '      ')}`);
    process.exitCode = 1;
  }
}

module.exports = { runCheck };
