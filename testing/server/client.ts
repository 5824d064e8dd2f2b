import { createHash, randomUUID } from 'node:crypto';
import { authorizeUrl } from '@morning/core/api/auth';
import type { Provider, ProvidersResponse, SessionResponse } from '@morning/core/api/auth';
import type { SessionRequest } from '@morning/core/api/schemas';

export type Answer<Body> = { status: number; headers: Headers; body: Body };

export type CallOptions = { token?: string; timeZone?: string; body?: unknown };

/** `route` is a method and a path, such as `POST /sync`. */
export async function call<Body = unknown>(
  url: string,
  route: string,
  { token, timeZone, body }: CallOptions = {},
): Promise<Answer<Body>> {
  const [method, path] = route.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: {
      Accept: 'application/json',
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(timeZone && { 'X-Time-Zone': timeZone }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export function newNonce(): { nonce: string; hashedNonce: string } {
  const nonce = randomUUID();
  return { nonce, hashedNonce: createHash('sha256').update(nonce).digest('hex') };
}

/** Goes through the stand-in's page as the app does, up to the request for a session. */
export async function standInProof(
  url: string,
  identity: string,
  provider: Provider = 'google',
): Promise<SessionRequest> {
  const method = (await call<ProvidersResponse>(url, 'GET /auth/providers')).body[provider];
  if (!method?.standIn) throw new Error(`This server has no stand-in for ${provider}`);
  const { nonce, hashedNonce } = newNonce();
  const page = authorizeUrl(provider, method, { target: 'app', state: 'test', hashedNonce });
  const body = new URLSearchParams({ identity });
  const { headers } = await fetch(page, { method: 'POST', body, redirect: 'manual' });
  const answer = new URLSearchParams(headers.get('Location')?.split('#')[1]);
  return { provider, idToken: answer.get('id_token') ?? '', nonce };
}

export type TestSession = SessionResponse & {
  call<Body = unknown>(route: string, body?: unknown): Promise<Answer<Body>>;
};

export type SignInOptions = { provider?: Provider; timeZone?: string };

export async function signInAt(
  url: string,
  identity: string = randomUUID(),
  { provider, timeZone }: SignInOptions = {},
): Promise<TestSession> {
  const proof = await standInProof(url, identity, provider);
  const { status, body: session } = await call<SessionResponse>(url, 'POST /auth/session', {
    body: proof,
    timeZone,
  });
  if (status !== 200) throw new Error(`Signing in answered ${status}`);
  return {
    ...session,
    call: (route, body) => call(url, route, { token: session.token, timeZone, body }),
  };
}
