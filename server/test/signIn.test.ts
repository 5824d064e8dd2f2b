import { createSecretKey, generateKeyPairSync } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@morning/core/dates';
import jwt from 'jsonwebtoken';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, describe, expect, it } from 'vitest';
import { call, newNonce, standInProof } from '../../testing/server/client';
import { sweep } from '../src/services/housekeeping';
import { allRows, refusal, serverForFile } from './support';

const issuer = new OAuth2Server();
const world = serverForFile(async () => {
  await issuer.issuer.keys.generate('RS256', { kid: 'first' });
  await issuer.start(0, '127.0.0.1');
  issuer.issuer.url = `http://127.0.0.1:${issuer.address().port}`;
  return { env: { GOOGLE_ISSUER: issuer.issuer.url, GOOGLE_CLIENT_IDS: 'web-id, ios-id' } };
});
afterAll(() => issuer.stop());

async function proof(claims = {}, kid = 'first') {
  const { nonce, hashedNonce } = newNonce();
  const iat = world.now / 1000;
  const usual = { sub: 'ada', aud: 'web-id', nonce: hashedNonce, iat, nbf: iat, exp: iat + 3600 };
  const idToken = await issuer.issuer.buildToken({
    kid,
    scopesOrTransform: (_header, payload) => Object.assign(payload, usual, claims),
  });
  return { provider: 'google', idToken, nonce };
}

const signIn = (body) => call(world.server.url, 'POST /auth/session', { body });

async function resigned(key, algorithm, keyid = 'first') {
  const good = await proof();
  return { ...good, idToken: jwt.sign(jwt.decode(good.idToken), key, { algorithm, keyid }) };
}

describe('an ID token', () => {
  it('opens one account per provider and subject, for any of our client ids', async () => {
    const first = await signIn(await proof());
    const again = await signIn(await proof({ aud: 'ios-id' }));
    const other = await signIn(await proof({ sub: 'bo' }));
    const apple = await world.server.signIn('ada', { provider: 'apple' });
    expect(first.body.entitlement.tier).toBe('trial');
    expect(again.body.userId).toBe(first.body.userId);
    expect(new Set([first.body.userId, other.body.userId, apple.userId]).size).toBe(3);
  });

  it('leaves no name or email behind', async () => {
    expect((await signIn(await proof({ name: 'Quill', email: 'q@example.com' }))).status).toBe(200);
    expect(JSON.stringify(await allRows(world.server))).not.toMatch(/Quill|example\.com/);
  });

  it('is accepted when signed with a key that the issuer has just added', async () => {
    await signIn(await proof());
    await issuer.issuer.keys.generate('RS256', { kid: 'second' });
    expect((await signIn(await proof({}, 'second'))).status).toBe(200);
  });

  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const publicKey = () => world.server.context.providers.google.publicKey('first');
  it.each(
    Object.entries({
      'signed by someone else': () => resigned(privateKey, 'RS256'),
      'signed with an unlisted key': () => resigned(privateKey, 'RS256', 'unlisted'),
      unsigned: () => resigned(null, 'none'),
      'signed with the public key as a secret': async () =>
        resigned(createSecretKey(await publicKey(), 'utf8'), 'HS256'),
      expired: () => proof({ exp: world.now / 1000 - 301 }),
      'without an expiry': () => proof({ exp: undefined }),
      'for another app': () => proof({ aud: 'someone-else' }),
      'from another issuer': () => proof({ iss: 'https://issuer.invalid' }),
      'without a subject': () => proof({ sub: undefined }),
      'without a nonce': () => proof({ nonce: undefined }),
      'sent without the secret of its nonce': async () => {
        const good = await proof();
        return { ...good, nonce: jwt.decode(good.idToken).nonce };
      },
      'meant for the other provider': async () => ({ ...(await proof()), provider: 'apple' }),
      "the stand-in's, where the provider is real": async () => ({
        ...(await standInProof(world.server.url, 'ada', 'apple')),
        provider: 'google',
      }),
      'not a token': async () => ({ ...(await proof()), idToken: 'a.b.c' }),
    }),
  )('is refused when %s', async (_name, make) => {
    expect(refusal(await signIn(await make()))).toBe('401 sign_in_refused');
  });

  it('works once, even when sent twice at once or after a sweep', async () => {
    const once = await proof();
    const answers = await Promise.all([signIn(once), signIn(once)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    for (const wait of [HOUR_MS, 2 * HOUR_MS]) {
      world.now += wait;
      await sweep(world.server.context);
      expect((await signIn(once)).status).toBe(401);
    }
  });
});

describe('a session', () => {
  const start = () => world.server.signIn('sam', { provider: 'apple' });

  it('ends on sign-out, on that device only', async () => {
    const [phone, tablet] = [await start(), await start()];
    expect((await phone.call('DELETE /auth/session')).status).toBe(204);
    expect(refusal(await phone.call('GET /entitlement'))).toBe('401 signed_out');
    expect((await tablet.call('GET /entitlement')).status).toBe(200);
  });

  it('lasts for years while it is used, and ends after half a year unused', async () => {
    const session = await start();
    const syncAfter = async (days) => {
      world.now += days * DAY_MS;
      return (await session.call('POST /sync', { changes: [] })).status;
    };
    for (let month = 0; month < 36; month++) expect(await syncAfter(30)).toBe(200);
    expect(await syncAfter(181)).toBe(401);
  });

  it('cannot be made up, or pointed at another account', async () => {
    const [mine, theirs] = [await start(), await world.server.signIn('tam', { provider: 'apple' })];
    const claims = jwt.decode(mine.token);
    const crossed = jwt.sign({ ...claims, sub: theirs.userId }, world.server.context.secret);
    const unsigned = jwt.sign(claims, null, { algorithm: 'none' });
    for (const token of [undefined, 'x', jwt.sign(claims, 'guess'), unsigned, crossed]) {
      expect(refusal(await call(world.server.url, 'GET /entitlement', { token }))).toBe(
        '401 signed_out',
      );
    }
  });
});

describe('the way back to the app', () => {
  const post = (path, form) =>
    fetch(world.server.url + path, {
      method: 'POST',
      body: new URLSearchParams(form),
      redirect: 'manual',
    });

  it('is described per provider', async () => {
    const { url } = world.server;
    const { google, apple } = (await call(url, 'GET /auth/providers')).body;
    expect(google).toEqual({
      standIn: false,
      authorizationEndpoint: `${issuer.issuer.url}/authorize`,
      clientId: 'web-id',
      redirectUris: {
        app: `${url}/auth/google/callback/app`,
        web: `${url}/auth/google/callback/web`,
      },
    });
    expect(apple).toMatchObject({ standIn: true });
  });

  it.each([
    ['app', 'morningjournal://signed-in'],
    ['web', '/signed-in'],
  ])('is a fixed address for the %s, whatever the form says', async (target, address) => {
    const form = { state: '"><b>', id_token: 't', redirect_uri: 'https://elsewhere.invalid' };
    const response = await post(`/auth/apple/callback/${target}`, form);
    expect(response.status).toBe(303);
    expect(response.headers.get('Location')).toBe(`${address}#state=%22%3E%3Cb%3E&id_token=t`);
    expect(await response.text()).not.toContain('<b>');
  });

  it('reports a cancelled stand-in sign-in as a provider would', async () => {
    const response = await post('/stand-in/apple/authorize?redirect_uri=/web&state=s&nonce=n', {
      cancel: '',
    });
    expect(response.headers.get('Location')).toBe('/signed-in#state=s&error=access_denied');
  });
});
