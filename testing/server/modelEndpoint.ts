import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { Response } from 'express';

export type ModelEndpoint = {
  env: { MODEL_URL: string; MODEL_NAME: string };
  requests: { headers: IncomingHttpHeaders; body: Record<string, unknown> }[];
  answer(response: Response): unknown;
  stop(): void;
};

export function completion(content: string | null): object {
  return {
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  };
}

/** Our own imitation of an OpenAI-compatible server, after the client library's types. */
export async function startModelEndpoint(): Promise<ModelEndpoint> {
  const http = express()
    .post('/v1/chat/completions', express.json({ limit: '2mb' }), ({ headers, body }, response) => {
      endpoint.requests.push({ headers, body });
      endpoint.answer(response);
    })
    .listen(0, '127.0.0.1');
  await once(http, 'listening');
  const { port } = http.address() as AddressInfo;
  const endpoint: ModelEndpoint = {
    env: { MODEL_URL: `http://127.0.0.1:${port}/v1`, MODEL_NAME: 'test-model' },
    requests: [],
    answer: (response) => response.json(completion('What changed?')),
    stop: () => http.close().closeAllConnections(),
  };
  return endpoint;
}
