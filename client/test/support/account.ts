import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';
import NetInfo from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import { findButton, openTab, press, settle } from './app';

const mockKeychain = new Map();
const mockBrowser = { identity: null, open: (url) => chooseIdentity(url) };

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: (url) => mockBrowser.open(url) }));
jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues, randomUUID } = require('node:crypto');
  return {
    getRandomValues,
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (hash, text) => createHash(hash).update(text).digest('hex'),
  };
});

export const keychain = mockKeychain;

/** The preset replaces `fetch` with a native module's stub. This is Node's own. */
const nodeFetch = runInThisContext('fetch');

async function chooseIdentity(url) {
  if (!mockBrowser.identity) return { type: 'cancel' };
  const { headers } = await nodeFetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `identity=${encodeURIComponent(mockBrowser.identity)}`,
    redirect: 'manual',
  });
  return { type: 'success', url: headers.get('Location') };
}

/**
 * The phone's connection. `requests` lists what the app asked for, as `{ route, body }`.
 * `intercept(route, send)` may fail, hold or answer a request in place of `send()`.
 */
export const network = { online: true, requests: [], intercept: null };

export const asked = (route) => network.requests.filter((request) => request.route === route);

/** Lets the server handle the next such request, and holds its answer back until `release()`. */
export function holdAnswer(heldRoute) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const ready = new Promise((resolve) => {
    network.intercept = async (route, send) => {
      if (route !== heldRoute) return send();
      network.intercept = null;
      const answer = await send();
      resolve();
      await released;
      return answer;
    };
  });
  return { ready, release };
}

const connectionListeners = new Set();

export async function setOnline(online) {
  network.online = online;
  act(() => connectionListeners.forEach((listener) => listener({ isConnected: online })));
  await settle();
}

function phoneFetch(url, { signal, ...init }) {
  const route = `${init.method} ${new URL(url).pathname}`;
  network.requests.push({ route, body: init.body && JSON.parse(init.body) });
  const send = () => nodeFetch(url, init);
  return new Promise((resolve, reject) => {
    if (!network.online) throw new TypeError('Network request failed');
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    Promise.resolve(network.intercept ? network.intercept(route, send) : send()).then(
      resolve,
      reject,
    );
  });
}

beforeEach(() => {
  keychain.clear();
  Object.assign(network, { online: true, requests: [], intercept: null });
  globalThis.fetch = phoneFetch;
  NetInfo.addEventListener.mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener({ isConnected: network.online });
    return () => connectionListeners.delete(listener);
  });
});

/** Runs the real server, with these settings, for the tests of this file. */
export function withServer(env = {}) {
  let child;
  const answer = async () => (await once(child, 'message'))[0].result;
  function ask(action, ...args) {
    child.send({ action, args });
    const answered = answer();
    // The app runs on meanwhile, and `waitFor` tells React to expect that.
    return waitFor(() => answered);
  }

  beforeAll(async () => {
    child = fork(join(__dirname, 'account.server.mts'), [JSON.stringify(env)], {
      execArgv: ['--import', 'tsx'],
    });
    process.env.EXPO_PUBLIC_API_URL = await answer();
  });
  afterAll(() => child.disconnect());

  return {
    /** Moves the server's clock. */
    advance: (ms) => ask('advance', ms),
    /** A request from another device of this identity. Resolves to `{ status, body }`. */
    call: (identity, route, body = undefined) => ask('call', identity, route, body),
    /** Waits until the identity's backup holds this text. */
    async expectToHold(identity, text) {
      await waitFor(() => expect(JSON.stringify(asked('POST /sync'))).toContain(text));
      const pull = () => ask('call', identity, 'POST /sync', { since: null, changes: [] });
      await waitFor(async () => expect(JSON.stringify(await pull())).toContain(text));
    },
  };
}

/** Signs in from the screen that is open. With no identity, closes the provider's page. */
export async function signInHere(identity, provider = 'Google') {
  mockBrowser.identity = identity;
  await press('Sign in');
  await press(`Sign in with ${provider} (test)`);
}

/** Signs in from Settings, and stays there. */
export async function signIn(identity, provider = 'Google') {
  await openTab('Settings');
  await signInHere(identity, provider);
  await findButton('Sign out');
}
