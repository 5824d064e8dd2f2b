import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import { build } from 'esbuild';

const pathOf = (file) => fileURLToPath(new URL(`../../${file}`, import.meta.url));

/** The simulation, built from the real sources with one piece of one file replaced. */
export async function simulationWithout({ file, code, replacement }) {
  const source = await readFile(pathOf(file), 'utf8');
  if (!source.includes(code)) throw new Error(`${file} no longer holds: ${code}`);
  const contents = source.replace(code, replacement);

  const { outputFiles } = await build({
    entryPoints: [pathOf('testing/sync/simulation.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    format: 'cjs',
    external: ['better-sqlite3'],
    plugins: [
      {
        name: 'remove a rule',
        setup: (bundle) =>
          bundle.onLoad({ filter: /\.ts$/ }, ({ path }) =>
            path === pathOf(file) ? { contents, loader: 'ts' } : null,
          ),
      },
    ],
  });
  const built = {};
  compileFunction(outputFiles[0].text, ['module', 'require'])(
    built,
    createRequire(import.meta.url),
  );
  return built.exports;
}
