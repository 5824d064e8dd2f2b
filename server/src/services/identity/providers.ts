import { createPrivateKey } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { Env } from '../../config/env';
import type { IdentityProvider } from '../context';
import { openIdProvider } from './openId';

export function googleProvider(env: Env): IdentityProvider | null {
  const [clientId, ...others] = env.GOOGLE_CLIENT_IDS;
  if (!clientId) return null;
  return openIdProvider({
    // Google writes its issuer both with and without the scheme.
    issuers: [env.GOOGLE_ISSUER, env.GOOGLE_ISSUER.replace('https://', '')],
    clientIds: [clientId, ...others],
  });
}

function readAppleKey(pem: string): KeyObject {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch (cause) {
    throw new Error('APPLE_PRIVATE_KEY must be the contents of the .p8 file.', { cause });
  }
}

export function appleProvider(env: Env): IdentityProvider | null {
  const [clientId, ...others] = env.APPLE_CLIENT_IDS;
  if (!clientId) return null;
  const key = env.APPLE_PRIVATE_KEY ? readAppleKey(env.APPLE_PRIVATE_KEY) : undefined;
  return openIdProvider({
    issuers: [env.APPLE_ISSUER],
    clientIds: [clientId, ...others],
    clientSecret:
      key &&
      (() =>
        jwt.sign({}, key, {
          algorithm: 'ES256',
          keyid: env.APPLE_KEY_ID,
          issuer: env.APPLE_TEAM_ID,
          subject: clientId,
          audience: env.APPLE_ISSUER,
          expiresIn: '5m',
        })),
  });
}
