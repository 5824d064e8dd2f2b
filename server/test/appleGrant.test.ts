import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import jwt from 'jsonwebtoken';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, expect, it } from 'vitest';
import { call, newNonce } from '../../testing/server/client';
import { serverForFile } from './support';

const apple = new OAuth2Server();
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const world = serverForFile(async () => {
  await apple.issuer.keys.generate('RS256');
  await apple.start(0, '127.0.0.1');
  apple.issuer.url = `http://127.0.0.1:${apple.address().port}`;
  const env = {
    APPLE_ISSUER: apple.issuer.url,
    APPLE_CLIENT_IDS: 'services-id',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
  };
  return { env, now: Date.now };
});
afterAll(() => apple.stop());

/** The simulator gives every code to this subject. */
const CODE_OWNER = 'johndoe';

async function signIn(sub, code?) {
  const { url } = world.server;
  const { nonce, hashedNonce } = newNonce();
  const id_token = await apple.issuer.buildToken({
    scopesOrTransform: (_header, payload) =>
      Object.assign(payload, { sub, aud: 'services-id', nonce: hashedNonce }),
  });
  const body = new URLSearchParams({ id_token, ...(code && { code }) });
  const bounce = await fetch(`${url}/auth/apple/callback/web`, {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  const answer = new URLSearchParams(bounce.headers.get('Location').split('#')[1]);
  const request = {
    provider: 'apple',
    idToken: answer.get('id_token'),
    code: answer.get('code'),
    nonce,
  };
  return (await call(url, 'POST /auth/session', { body: request })).body.token;
}

const deleteAccount = async (token) =>
  (await call(world.server.url, 'DELETE /account', { token })).body;

it("redeems Apple's code at sign-in, and revokes the grant on deletion", async () => {
  let redeemed, granted, revoked;
  apple.service.once('beforeResponse', (response, request) => {
    [redeemed, granted] = [request.body, response.body.refresh_token];
  });
  apple.service.once('beforeRevoke', (_response, request) => (revoked = text(request)));
  const token = await signIn(CODE_OWNER, 'the-code');

  expect(redeemed).toMatchObject({
    code: 'the-code',
    redirect_uri: `${world.server.url}/auth/apple/callback/web`,
  });
  const expected = { issuer: 'TEAM', subject: 'services-id', audience: apple.issuer.url };
  const secret = jwt.verify(redeemed.client_secret, publicKey, { ...expected, complete: true });
  expect(secret.header).toMatchObject({ alg: 'ES256', kid: 'KEY' });

  expect(await deleteAccount(token)).toEqual({ revokeAppleManually: false });
  expect(new URLSearchParams(await revoked).get('token')).toBe(granted);
});

it('deletes the account when Apple refuses to revoke, and says so', async () => {
  const token = await signIn(CODE_OWNER, 'the-code');
  apple.service.once('beforeRevoke', (response) => (response.statusCode = 500));
  expect(await deleteAccount(token)).toEqual({ revokeAppleManually: true });
  expect((await deleteAccount(token)).error.code).toBe('signed_out');
});

it.each([
  ['no code', undefined],
  ["someone else's code", 'the-code'],
])('signs in with %s, and holds no grant', async (_name, code) => {
  expect(await deleteAccount(await signIn(randomUUID(), code))).toEqual({
    revokeAppleManually: true,
  });
});
