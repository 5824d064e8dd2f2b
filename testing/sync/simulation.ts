import { isDeepStrictEqual } from 'node:util';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { countWaiting } from '../../client/src/storage/outbox';
import { memoryAccount } from '../server/memorySync';
import { memoryJournal } from '../sqlite';
import { act, DATES, leave } from './actions';
import { makeDevice, overWire } from './device';

const STEPS = 60;
const START = Date.parse('2027-01-06T07:00:00Z');
/** Two devices often agree, so that times tie. */
const SKEWS = [0, 0, 0, -3_600_000, 90_000, Date.parse('2099-01-01') - START];

class Dropped extends Error {}

/** Opening databases and compiling SQL would be half of the run, so histories share both. */
const PHONES = [0, 1, 2].map(() => {
  const phone = { journal: memoryJournal({ now: () => phone.now(), newId: () => phone.newId() }) };
  const { sqlite } = phone.journal;
  const [prepare, statements] = [sqlite.prepare.bind(sqlite), {}];
  sqlite.prepare = (sql) => (statements[sql] ??= prepare(sql));
  return phone;
});

/**
 * `ledger` is the oracle: by revision, every text that was saved and that nobody has since seen
 * and then written over, discarded or deleted. It never merges anything.
 */
function makeWorld(seed) {
  const random = xoroshiro128plus(Math.imul(seed + 1, 0x9e3779b1));
  random.unsafeJump();
  const int = (below) => unsafeUniformIntDistribution(0, below - 1, random);
  const pick = (items) => items[int(items.length)];
  let texts = 0;
  const world = {
    pick,
    chance: (percent) => int(100) < percent,
    newText: () => `text ${(texts += 1)}`,
    time: START,
    account: memoryAccount(pick([1, 3, 1_000])),
    ledger: new Map(),
    messages: [],
    faults: new Set(),
  };
  world.devices = PHONES.map((phone, index) => {
    const state = { skew: pick(SKEWS), online: true, syncing: false, editor: null };
    phone.now = () => world.time + state.skew;
    phone.newId = () => `${int(2 ** 30).toString(36)}-${index}`;
    return Object.assign(state, makeDevice(world.account, phone.journal));
  });
  return world;
}

/** A sync over a bad network, during which life goes on, on this device and the others. */
async function roughSync(world, device) {
  async function meanwhile() {
    if (world.chance(25)) await act(world, device);
    if (world.chance(15)) await step(world);
  }
  async function send(request) {
    await meanwhile();
    if (!device.online || world.chance(8)) throw new Dropped();
    const answer = await overWire(world.account, request);
    if (world.chance(15)) world.echo = request;
    await meanwhile();
    if (world.chance(12)) throw new Dropped();
    return answer;
  }
  if (device.syncing) return;
  device.syncing = true;
  await device.sync(send).catch((error) => {
    if (!(error instanceof Dropped)) throw error;
  });
  device.syncing = false;
}

async function step(world) {
  const { pick, chance, account } = world;
  const device = pick(world.devices);
  if (chance(30)) world.time += 60_000;
  if (chance(8)) device.online = !device.online;
  if (chance(3)) device.skew = pick(SKEWS);
  // A request from a while ago arrives a second time.
  if (world.echo && chance(10)) await overWire(account, world.echo);
  if (chance(2)) {
    world.restore?.();
    world.restore = account.backUp();
  }
  await (chance(28) ? roughSync : act)(world, device);
}

async function judge({ devices, account, ledger, messages, faults }) {
  const name = ({ kind, key }) => `${kind} ${key}`;
  const onServer = account.records().sort((a, b) => (name(a) < name(b) ? -1 : 1));
  for (const device of devices) {
    const records = await device.records();
    const waiting = await device.journal.run(countWaiting);
    if (waiting > 0 || !isDeepStrictEqual(records, onServer)) faults.add('divergence');

    const held = JSON.stringify(records).match(/text \d+/g) ?? [];
    const wanted = [...messages, ...[...ledger.values()].map(({ text }) => text)];
    if (held.some((text) => !wanted.includes(text))) faults.add('deleted text back');
    if (messages.some((text) => !held.includes(text))) faults.add('lost text');

    for (const date of DATES) {
      const writes = [...ledger.values()].filter((write) => write.date === date);
      const readable = await device.texts(date);
      if (writes.some(({ text }) => !readable.includes(text))) faults.add('lost text');
      const finished = writes.filter(({ kind }) => kind === 'morning').map(({ text }) => text);
      if (finished.length > 0 && !finished.includes(readable[0]))
        faults.add('hidden finished entry');
    }
  }
}

/** Plays one history of three devices, lets them settle, and returns what went wrong. */
export async function playHistory(seed) {
  const world = makeWorld(seed);
  for (const { journal } of PHONES)
    await journal.run(({ exec }) => exec('DELETE FROM records; DELETE FROM local_values'));
  for (let count = 0; count < STEPS; count += 1) await step(world);
  for (const device of world.devices) await leave(world, device);
  for (const device of [...world.devices, ...world.devices]) await device.sync();
  await judge(world);
  return [...world.faults];
}

/** For each kind of fault, the seeds of the histories that showed it. */
export async function simulate(firstSeed, histories) {
  const seeds = {};
  for (let seed = firstSeed; seed < firstSeed + histories; seed += 1) {
    for (const fault of await playHistory(seed)) (seeds[fault] ??= []).push(seed);
  }
  return seeds;
}
