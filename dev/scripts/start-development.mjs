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
const { PREVIEW_URL } = await import('../preview/addresses.mjs');

await createDatabaseIfMissing(DATABASE_URL).catch(error =>
  exitWithMessage(error.message),
);

console.log('Starting Nearkind. The first run also creates the demo data.');
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node dev/server.js',
      cwd: 'server',
      env: { PREVIEW_URL },
    },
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

await result.catch(() => {
  process.exitCode = 1;
});
