import closeWithGrace from 'close-with-grace';

// Long enough for an import at the size limit to commit.
const SHUTDOWN_TIMEOUT_MS = 60_000;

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

/** Runs `shutDown` and exits, on SIGINT, SIGTERM or an uncaught error. */
export function registerShutdown(log, shutDown) {
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: log },
    async ({ err }) => {
      if (err) {
        log.fatal({ err }, 'uncaught error');
      }
      await shutDown();
    },
  );
}
