import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const QUIET_TOOLS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  CHECKPOINT_DISABLE: '1',
};

/** Runs a command from the repository's root, and ends this script if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_TOOLS, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
