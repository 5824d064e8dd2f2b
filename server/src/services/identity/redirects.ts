import { APP_RETURN_URL, PROVIDERS, WEB_RETURN_PATH } from '@morning/core/api/auth';
import type { Provider, ProvidersResponse, SignInTarget } from '@morning/core/api/auth';
import { z } from 'zod';
import { describeError } from '../../config/log';
import type { Context } from '../context';

export const providerAnswerSchema = z
  .object({ state: z.string(), id_token: z.string(), code: z.string(), error: z.string() })
  .partial();

export function redirectUris(origin: string, provider: Provider): Record<SignInTarget, string> {
  const callback = `${origin}/auth/${provider}/callback`;
  return { app: `${callback}/app`, web: `${callback}/web` };
}

/** The answer travels in the fragment, which no server or proxy sees. */
export function returnUrl(
  target: SignInTarget,
  { code, ...answer }: z.infer<typeof providerAnswerSchema>,
  webUrl = '',
): string {
  // Redeeming a code takes the address that it was sent to, so the code carries its target.
  const fragment = new URLSearchParams({ ...answer, ...(code && { code: `${target}:${code}` }) });
  return `${target === 'app' ? APP_RETURN_URL : webUrl + WEB_RETURN_PATH}#${fragment}`;
}

export function unwrapCode(wrapped: string): { target: SignInTarget; code: string } {
  return {
    target: wrapped.startsWith('web:') ? 'web' : 'app',
    code: wrapped.replace(/^(app|web):/, ''),
  };
}

export async function signInMethods(context: Context, origin: string): Promise<ProvidersResponse> {
  const [google = null, apple = null] = await Promise.all(
    PROVIDERS.map(async (name) => {
      const provider = context.providers[name];
      const endpoint = await provider?.authorizationEndpoint().catch((error: unknown) => {
        context.log(`discovery ${name} ${describeError(error)}`);
      });
      if (!provider || !endpoint) return null;
      return {
        standIn: provider.standIn,
        authorizationEndpoint: new URL(endpoint, origin).href,
        clientId: provider.clientIds[0],
        redirectUris: redirectUris(origin, name),
      };
    }),
  );
  return { google, apple };
}
