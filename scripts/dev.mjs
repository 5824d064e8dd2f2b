import './install.mjs';

// Imported late: on a fresh clone it has only just been installed.
const { concurrently } = await import('concurrently');

concurrently(
  [
    {
      name: 'server',
      command: 'npm run dev -w server',
      env: { NODE_ENV: 'development', WEB_URL: process.env.WEB_URL ?? 'http://localhost:8081' },
    },
    { name: 'app', command: 'npm exec -w client -- expo start', raw: true },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => process.exit(1));
