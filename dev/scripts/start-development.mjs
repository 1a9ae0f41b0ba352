import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!existsSync(new URL('../../server/node_modules', import.meta.url))) {
  exitWithMessage(
    "The server's packages are missing. Run `npm ci --prefix server`, then `npm run dev`.",
  );
}

// These imports need the packages checked above. environment.js loads server/.env, which can set PORT.
const { DATABASE_URL } = await import('../../server/dev/environment.js');
const { createDatabaseIfMissing } =
  await import('../../server/dev/databases.js');
const { LOOPBACK_ADDRESS, PREVIEW_PORT } =
  await import('../preview/addresses.mjs');

await createDatabaseIfMissing(DATABASE_URL).catch(error =>
  exitWithMessage(error.message),
);

console.log('Starting Nearkind. The first run also creates the demo data.');
const { commands, result } = concurrently(
  [
    { name: 'server', command: 'node dev/server.js', cwd: 'server' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mjs --logLevel warn',
    },
  ],
  {
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: 'auto',
  },
);

// The demo login is the last line that the server prints once it listens.
const [serverCommand, , previewCommand] = commands;
serverCommand.stdout.subscribe(output => {
  if (output.includes('Demo login')) {
    previewCommand.stdout.next(
      `App         http://${LOOPBACK_ADDRESS}:${PREVIEW_PORT}\n`,
    );
  }
});

await result.catch(() => {
  process.exitCode = 1;
});
