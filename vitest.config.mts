import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('client/src', import.meta.url)) } },
  test: {
    include: ['{core,server,testing}/**/*.test.ts'],
    setupFiles: ['testing/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
