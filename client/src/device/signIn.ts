import { APP_RETURN_URL, authorizeUrl, WEB_RETURN_PATH } from '@morning/core/api/auth';
import type { Provider, SignInMethod } from '@morning/core/api/auth';
import type { SessionRequest } from '@morning/core/api/schemas';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

export type NoProof = 'cancelled' | 'blocked' | 'refused';

/** Opens the provider's page. Call it straight from a press, or a browser blocks the popup. */
export async function proveIdentity(
  provider: Provider,
  method: SignInMethod,
): Promise<SessionRequest | NoProof> {
  const target = Platform.OS === 'web' ? 'web' : 'app';
  const attempt = new AuthRequest({
    clientId: method.clientId,
    redirectUri: target === 'web' ? location.origin + WEB_RETURN_PATH : APP_RETURN_URL,
    usePKCE: false,
  });
  // Only the hash goes through the browser, so an intercepted ID token is of no use.
  const nonce = uuid();
  const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const url = authorizeUrl(provider, method, { target, state: attempt.state, hashedNonce });

  const result = await attempt.promptAsync(method, { url }).catch(() => null);
  if (!result) return 'blocked';
  if (!('params' in result)) return 'cancelled';
  const { id_token: idToken, code, error = '' } = result.params;
  if (result.type === 'success' && idToken) return { provider, idToken, nonce, code };
  return CANCELLATIONS.includes(error) ? 'cancelled' : 'refused';
}
