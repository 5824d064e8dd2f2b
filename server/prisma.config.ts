import { PrismaPg } from '@prisma/adapter-pg';
import { defineConfig, env } from 'prisma/config';

// The JavaScript engine lets `generate` and `migrate diff` run with no downloaded binary.
export default defineConfig({
  experimental: { adapter: true },
  engine: 'js',
  schema: 'prisma/schema.prisma',
  // Only `migrate diff` connects, and any empty database will do.
  adapter: async () => new PrismaPg({ connectionString: env('DATABASE_URL') }),
});
