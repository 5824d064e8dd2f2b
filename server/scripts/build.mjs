import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const WEB_APP = '../client/dist';
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

if (!existsSync(`${WEB_APP}/index.html`)) {
  console.error('The package includes the web app. Run `npm run build:web` first.');
  process.exit(1);
}

rmSync('dist', { recursive: true, force: true });
// core/ is bundled in. Splitting leaves the stand-ins and PGlite unloaded in production.
await build({
  entryPoints: ['src/server.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
});
cpSync(WEB_APP, 'dist/web', { recursive: true });
