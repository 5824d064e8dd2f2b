import { afterAll, expect, it, vi } from 'vitest';
import { completion, startModelEndpoint } from '../../testing/server/modelEndpoint';
import { message } from '../../testing/server/requests';
import { entitlement, freeSession, refusal, serverForFile } from './support';

const endpoint = await startModelEndpoint();
vi.stubEnv('OPENAI_API_KEY', 'meant-for-another-service');
const world = serverForFile(() => ({ model: undefined, env: endpoint.env }));
afterAll(() => endpoint.stop());

it('calls the endpoint that the operator named, and names it for consent', async () => {
  const session = await freeSession(world);
  const provider = new URL(endpoint.env.MODEL_URL).host;
  expect(session.entitlement.companion).toEqual({ provider, canned: false });
  expect((await session.call('POST /companion', message())).body.reply).toBe('What changed?');
  expect(endpoint.requests).toMatchObject([{ body: { model: 'test-model', max_tokens: 1024 } }]);
  expect(JSON.stringify(endpoint.requests)).not.toMatch(`meant-for-another|${session.userId}`);
});

const quoting = (status) => (res) =>
  res.status(status).json({ error: { message: 'private words' } });

it.each([
  ...[401, 402, 429, 500].map((status) => [`status ${status}`, quoting(status)]),
  ['null content', (res) => res.json(completion(null))],
  ['another shape', (res) => res.json({ hello: 1 })],
  ['broken JSON', (res) => res.type('json').send('{"private words')],
  ['a redirect', (res) => res.redirect(307, '/v1/chat/completions')],
  ['a dropped connection', (res) => res.destroy()],
])('turns %s into one free 502, with no retry', async (_name, answer) => {
  const session = await freeSession(world);
  Object.assign(endpoint, { answer, requests: [] });
  expect(refusal(await session.call('POST /companion', message()))).toBe('502 model_failed');
  expect((await entitlement(session)).creditsLeft).toBe(5);
  expect(endpoint.requests).toHaveLength(1);
  expect(world.server.logs.join()).not.toContain('private');
});

it('gives up on an answer that stalls halfway', async () => {
  const deadline = new AbortController();
  endpoint.answer = (res) =>
    res.type('json').write('{"choices":', () => setTimeout(() => deadline.abort(), 50));
  await expect(world.server.context.model.complete([], deadline.signal)).rejects.toThrow(/abort/i);
});
