import jwt from 'jsonwebtoken';
import jwks from 'jwks-rsa';
import { z } from 'zod';
import type { IdentityProvider } from '../context';

const TIMEOUT_MS = 8_000;

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  jwks_uri: z.url(),
  token_endpoint: z.url().optional(),
  revocation_endpoint: z.url().optional(),
});

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string() });

type Discovery = z.infer<typeof discoverySchema> & { keys: jwks.JwksClient };

export type OpenIdSettings = Pick<IdentityProvider, 'issuers' | 'clientIds'> & {
  /** Set where the provider's grant is to be kept for revoking. */
  clientSecret?: () => string;
};

async function call(url: string | undefined, form?: Record<string, string>): Promise<Response> {
  if (!url) throw new Error('The issuer lists no such endpoint');
  const response = await fetch(url, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
  });
  if (response.ok) return response;
  throw Object.assign(new Error('The issuer refused'), { status: response.status });
}

async function discover(issuer: string): Promise<Discovery> {
  const response = await call(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`);
  const document = discoverySchema.parse(await response.json());
  return { ...document, keys: jwks({ jwksUri: document.jwks_uri, timeout: TIMEOUT_MS }) };
}

/** Google, Apple, or any issuer with a discovery document. Nothing is fetched until it is needed. */
export function openIdProvider({
  issuers,
  clientIds,
  clientSecret,
}: OpenIdSettings): IdentityProvider {
  let known: Discovery | undefined;
  const discovery = async (): Promise<Discovery> => (known ??= await discover(issuers[0]));
  const [client_id] = clientIds;

  return {
    standIn: false,
    issuers,
    clientIds,
    authorizationEndpoint: async () => (await discovery()).authorization_endpoint,
    async publicKey(keyId) {
      try {
        return (await (await discovery()).keys.getSigningKey(keyId)).getPublicKey();
      } catch (error) {
        if (error instanceof jwks.SigningKeyNotFoundError) return null;
        throw error;
      }
    },
    grants: clientSecret && {
      async redeem({ code, subject, redirectUri }) {
        const response = await call((await discovery()).token_endpoint, {
          client_id,
          client_secret: clientSecret(),
          grant_type: 'authorization_code',
          code,
          redirect_uri: redirectUri,
        });
        const tokens = tokensSchema.parse(await response.json());
        if (jwt.decode(tokens.id_token)?.sub !== subject) throw new Error("Someone else's code");
        return tokens.refresh_token;
      },
      async revoke(token) {
        await call((await discovery()).revocation_endpoint, {
          client_id,
          client_secret: clientSecret(),
          token,
          token_type_hint: 'refresh_token',
        });
      },
    },
  };
}
