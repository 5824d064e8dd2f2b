import { startTestServer } from '../../../testing/server/index';

// Jest's React Native environment cannot load the server, so account.ts runs it as a child process.
const server = await startTestServer({ env: JSON.parse(process.argv[2]) });

process.on('message', async ({ action, args }) => {
  const actions = {
    advance: server.advance,
    call: async (identity, route, body) =>
      (await server.signIn(identity)).call(route, body ?? undefined),
  };
  process.send({ result: await actions[action](...args) });
});
process.on('disconnect', () => void server.stop().then(() => process.exit()));
process.send({ result: server.url });
