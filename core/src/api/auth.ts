import type { Entitlement } from './entitlement';

export const PROVIDERS = ['google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** The only two places to which the server ever sends a finished sign-in. */
export const APP_RETURN_URL = 'morningjournal://signed-in';
export const WEB_RETURN_PATH = '/signed-in';

export type SignInTarget = 'app' | 'web';

export type SignInMethod = {
  /** A local test provider, which the app must label as one. */
  standIn: boolean;
  authorizationEndpoint: string;
  clientId: string;
  /** The server's routes that take the provider's answer and pass it on to the app. */
  redirectUris: Record<SignInTarget, string>;
};

/** `GET /auth/providers`. Null where the server is not set up for a provider. */
export type ProvidersResponse = Record<Provider, SignInMethod | null>;

export type SessionResponse = { token: string; userId: string; entitlement: Entitlement };

export type AccountDeletionResponse = {
  /** Apple's access could not be revoked, so the user should remove it in their Apple settings. */
  revokeAppleManually: boolean;
};

const REQUESTED: Record<Provider, Record<string, string>> = {
  google: { response_type: 'id_token', scope: 'openid', prompt: 'select_account' },
  // The code lets the server revoke Apple's grant when the account is deleted.
  apple: { response_type: 'code id_token' },
};

type Attempt = { target: SignInTarget; state: string; hashedNonce: string };

/** The address that the app opens to sign in. It asks for no name and no email. */
export function authorizeUrl(provider: Provider, method: SignInMethod, attempt: Attempt): string {
  const query = Object.entries({
    ...REQUESTED[provider],
    response_mode: 'form_post',
    client_id: method.clientId,
    redirect_uri: method.redirectUris[attempt.target],
    state: attempt.state,
    nonce: attempt.hashedNonce,
  }).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `${method.authorizationEndpoint}?${query.join('&')}`;
}
