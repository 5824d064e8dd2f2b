import fc from 'fast-check';
import { expect, it } from 'vitest';
import { memoryAccount } from '../../testing/server/memorySync';
import { evening, syncOnce } from '../../testing/server/requests';
import { serverForFile } from './support';

const world = serverForFile();

const { body } = evening('2027-03-01', 'a line').versions[0];
const rev = fc.constantFrom(...'abcdef');
const record = fc
  .tuple(
    fc.constantFrom('2027-03-01', '2027-03-02', '2027-03-03'),
    rev,
    fc.array(rev, { maxLength: 2 }),
  )
  .map(([key, name, replaces]) => ({
    kind: 'evening',
    key,
    versions: [{ rev: name, updatedAt: 1, body: name === 'f' ? null : body }],
    replaces,
  }));
const steps = fc.array(fc.tuple(fc.nat(2), fc.array(record, { maxLength: 3 })), { minLength: 5 });

async function answersOf(sync, script) {
  const cursors = [null, null, null];
  const answers = [];
  for (const [device, changes] of script) {
    const answer = await sync(cursors[device], changes);
    cursors[device] = answer.cursor;
    answers.push({ ...answer, cursor: answer.cursor.split('.')[1] });
  }
  return answers;
}

it("gives the same answers over SQL as over the simulations' Map", async () => {
  const sameAnswers = fc.asyncProperty(steps, async (script) => {
    const [session, memory] = [await world.server.signIn(), memoryAccount()];
    expect(await answersOf((since, changes) => syncOnce(session, since, changes), script)).toEqual(
      await answersOf((since, changes) => memory.sync({ since, changes }), script),
    );
  });
  await fc.assert(sameAnswers, { numRuns: 30 });
});
