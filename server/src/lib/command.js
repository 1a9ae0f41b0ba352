/** Runs an entry point. A failure prints its message and exits with status 1. */
export async function runCommand(callback) {
  try {
    await callback();
  } catch (error) {
    const isVerbose = process.env.LOG_LEVEL === 'debug' || !error.message;
    console.error(isVerbose ? error : error.message);
    process.exit(1);
  }
}
