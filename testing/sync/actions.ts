import { deleteDay, finishMorning } from '../../client/src/storage/days';
import { releaseDrafts } from '../../client/src/storage/records';
import { readSettings, saveSetting } from '../../client/src/storage/settings';
import { discardVersion, takeVersion } from '../../client/src/storage/versions';
import { otherVersions } from '../../core/src/journal/otherVersions';
import { revsOf, shownRevs } from '../../core/src/records/record';
import { eveningSaying, morningSaying, textOf } from './entries';

export const DATES = ['2027-01-05', '2027-01-06'];

/** Tells the ledger of a save, which its own device must show at once. */
async function saved(world, device, write) {
  const day = await device.day(write.date);
  const { rev } =
    day.records[write.kind].versions.find(
      (version) =>
        version.body && textOf(version.body) === write.text && !write.known?.includes(version.rev),
    ) ?? {};
  if (day.records[write.kind].versions[0].rev !== rev) world.faults.add('edit undone');
  world.ledger.set(rev, write);
  return rev;
}

const retire = (world, revs) => revs.forEach((rev) => world.ledger.delete(rev));

/** As the app's flows do, an editor reads the day once and later saves over what it read. */
async function open(world, device) {
  const date = world.pick(DATES);
  const day = await device.day(date);
  const kind = world.pick(['evening', day.morningStatus === 'done' ? 'morning' : 'draft']);
  device.editor = { date, kind, over: shownRevs(day.records[kind]) };
}

async function type(world, device) {
  const { date, kind, over } = device.editor;
  if (kind !== 'draft') return;
  const text = world.newText();
  await device.save({ kind, key: date, body: morningSaying(text), over, outbox: 'typing' });
  retire(world, over);
  device.editor.over = [await saved(world, device, { date, kind, text })];
}

async function commit(world, device) {
  const { date, kind, over } = device.editor;
  const text = world.newText();
  if (kind === 'evening') await device.save({ kind, key: date, body: eveningSaying(text), over });
  else {
    await device.journal.transaction((session) =>
      finishMorning(session, date, morningSaying(text), { morning: [], draft: [], [kind]: over }),
    );
  }
  retire(world, over);
  await saved(world, device, { date, kind: kind === 'evening' ? kind : 'morning', text });
  await leave(world, device);
}

const release = (_world, device) => device.journal.run(releaseDrafts);

export async function leave(world, device) {
  device.editor = null;
  await release(world, device);
}

async function remove(world, device) {
  const date = world.pick(DATES);
  const { records } = await device.day(date);
  await device.journal.transaction((session) => deleteDay(session, date));
  retire(world, Object.values(records).flatMap(revsOf));
}

async function settle(world, device) {
  const date = world.pick(DATES);
  const day = await device.day(date);
  const others = otherVersions(day);
  if (others.length === 0) return;
  const other = world.pick(others);
  const choice = world.pick([takeVersion, discardVersion]);
  await device.journal.transaction((session) => choice(session, date, other));
  retire(world, other.revs);
  if (choice === discardVersion) return;
  const kind = other.kind === 'draft' && day.morningStatus === 'done' ? 'morning' : other.kind;
  await saved(world, device, {
    date,
    kind,
    text: textOf(other.body),
    known: revsOf(day.records[kind]),
  });
}

async function changeSetting(world, device) {
  const time = world.pick(['06:00', '06:30', '08:15', null]);
  await device.journal.run((session) => saveSetting(session, 'morningReminder', time));
  const { morningReminder } = await device.journal.run(readSettings);
  if (morningReminder !== time) world.faults.add('edit undone');
}

async function chat(world, device) {
  const text = world.newText();
  const key = `00000000-0000-4000-8000-${String(world.messages.push(text)).padStart(12, '0')}`;
  const body = { role: 'user', text, createdAt: 0, replyTo: null, safety: false };
  await device.save({ kind: 'chat', key, body, over: [] });
}

const IN_A_FLOW = [type, type, type, commit, commit, commit, release, leave];
const ELSEWHERE = [open, open, open, open, open, remove, settle, settle, changeSetting, chat];

/** One thing that a person might do next on this device. */
export async function act(world, device) {
  await world.pick(device.editor ? IN_A_FLOW : ELSEWHERE)(world, device);
}
