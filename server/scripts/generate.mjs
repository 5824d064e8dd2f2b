import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const inputs = ['prisma/schema.prisma', 'package.json'];

if (inputs.some((file) => changedAt(file) > changedAt('src/generated/client.ts'))) {
  // Without CHECKPOINT_DISABLE, Prisma reports each run to its makers.
  execSync('npx prisma generate', { env: { ...process.env, CHECKPOINT_DISABLE: '1' } });
}
