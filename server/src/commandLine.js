/** A mistake in a setting or an input file. The message tells the operator what to change. */
export class SetupError extends Error {
  name = 'SetupError';
}

/** Runs an entry point. A SetupError ends it with its message and no stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
