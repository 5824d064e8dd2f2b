import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { run } from './run.mjs';

const STAMP_FILE = 'client/dist/.built';
const FOLDERS = ['client/src', 'client/assets', 'client/public', 'core/src'];
const FILES = [
  'package-lock.json',
  'client/.env',
  'client/app.json',
  'client/index.ts',
  'client/metro.config.js',
  'scripts/build-web.mjs',
];

const sources = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
)
  .filter((path) => statSync(path).isFile() && !path.includes('.test.'))
  .sort();
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
const inputs = [
  JSON.stringify(settings),
  ...[...FILES.filter(existsSync), ...sources].flatMap((path) => [path, readFileSync(path)]),
];

const stamp = inputs
  .reduce((hash, input) => hash.update(input), createHash('sha256'))
  .digest('hex');

if (!existsSync(STAMP_FILE) || readFileSync(STAMP_FILE, 'utf8') !== stamp) {
  run('npm exec -w client -- expo export --platform web', { NODE_ENV: 'production' });
  await generateSW({
    globDirectory: 'client/dist',
    globPatterns: ['**/*'],
    // Metro files fonts and wasm under node_modules, which Workbox leaves out by default.
    globIgnores: ['metadata.json'],
    swDest: 'client/dist/sw.js',
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(delete-account|privacy|terms)?\/?(\?|$)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  writeFileSync(STAMP_FILE, stamp);
}
