import OpenAI from 'openai';
import type { Env } from '../../config/env';
import type { Model } from '../context';

/** Any OpenAI-compatible endpoint. With no address there is no client, so no default vendor. */
export function configuredModel(env: Env): Model | null {
  const { MODEL_URL: baseURL, MODEL_NAME: model } = env;
  if (!baseURL || !model) return null;
  // Each option is given, or the library would take it from an OPENAI_* variable.
  const client = new OpenAI({
    baseURL,
    apiKey: env.MODEL_API_KEY ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    // The user agreed to this provider, not to one that it names.
    fetchOptions: { redirect: 'error' },
  });
  return {
    provider: env.MODEL_PROVIDER ?? new URL(baseURL).host,
    canned: false,
    async complete(messages, signal) {
      const completion = await client.chat.completions.create(
        { model, messages, [env.MODEL_TOKENS_FIELD]: env.MODEL_MAX_TOKENS },
        { signal },
      );
      return completion.choices[0]?.message.content ?? null;
    },
  };
}
