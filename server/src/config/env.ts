import { z } from 'zod';

const list = z
  .string()
  .default('')
  .transform((value) => value.split(/[\s,]+/).filter(Boolean));
const httpUrl = z.url({ protocol: /^https?$/ });
const origin = httpUrl.transform((url) => new URL(url).origin);
const count = z.coerce.number().int().nonnegative();

const fields = z.object({
  NODE_ENV: z.string().default('production'),
  PORT: count.max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  WEB_URL: origin.optional(),
  WEB_DIR: z.string().optional(),
  TRUST_PROXY: count.default(0),

  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATA_DIR: z.string().optional(),
  JWT_SECRET: z.string().optional(),

  GOOGLE_CLIENT_IDS: list,
  GOOGLE_ISSUER: httpUrl.default('https://accounts.google.com'),
  APPLE_CLIENT_IDS: list,
  APPLE_ISSUER: httpUrl.default('https://appleid.apple.com'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),

  MODEL_URL: httpUrl.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_PROVIDER: z.string().optional(),
  MODEL_MAX_TOKENS: count.positive().default(1024),
  MODEL_TOKENS_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),

  TRIAL_DAYS: count.default(14),
  DAILY_CREDITS: count.default(5),

  SIGN_INS_PER_MINUTE: count.positive().default(120),
  REQUESTS_PER_MINUTE: count.positive().default(600),
  MESSAGES_PER_MINUTE: count.positive().default(60),
});

type Fields = z.infer<typeof fields>;

export type Env = Fields & { JWT_SECRET: string; allowsStandIns: boolean };

function isStrong(secret = ''): boolean {
  return secret.length >= 32 && new Set(secret).size >= 10;
}

function problemsWith(env: Fields, production: boolean): string[] {
  const appleKey = [env.APPLE_TEAM_ID, env.APPLE_KEY_ID, env.APPLE_PRIVATE_KEY];
  return [
    production && !env.DATABASE_URL && 'DATABASE_URL: production needs PostgreSQL',
    production &&
      !isStrong(env.JWT_SECRET) &&
      'JWT_SECRET: production needs 32 or more random characters (openssl rand -base64 32)',
    env.MODEL_URL && !env.MODEL_NAME && 'MODEL_NAME: needed with MODEL_URL',
    appleKey.some(Boolean) &&
      !appleKey.every(Boolean) &&
      'APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY: set all three or none',
  ].filter((problem) => typeof problem === 'string');
}

function refuse(problems: string[]): never {
  throw new Error(['The settings are not usable:', ...problems].join('\n  '));
}

export function parseEnv(source: Record<string, string | undefined>): Env {
  // `NAME=` in a .env file means "not set".
  const given = Object.entries(source).filter(([, value]) => value?.trim());
  const { data: env, error } = fields.safeParse(Object.fromEntries(given));
  if (error) refuse(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`));

  const allowsStandIns = ['development', 'test'].includes(env.NODE_ENV);
  const problems = problemsWith(env, !allowsStandIns);
  if (problems.length > 0) refuse(problems);
  return { ...env, allowsStandIns, JWT_SECRET: env.JWT_SECRET ?? 'development only' };
}
