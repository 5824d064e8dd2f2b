import { run } from './run.mjs';

// Hermes's compiler has no Linux Arm build.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

run(
  `npm exec -w client -- expo export --platform ios --platform android --output-dir .expo/native ${bytecode}`,
  { NODE_ENV: 'production' },
);
