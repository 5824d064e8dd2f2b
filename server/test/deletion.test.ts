import { DAY_MS } from '@morning/core/dates';
import { expect, it } from 'vitest';
import { evening, message, pullAll, purchase, syncOnce } from '../../testing/server/requests';
import { sweep } from '../src/services/housekeeping';
import { push } from '../src/services/sync/push';
import { sqlSyncStore } from '../src/services/sync/store';
import {
  allRows,
  freeSession,
  NOON,
  refusal,
  serverForFile,
  stallModel,
  TRIAL_MS,
} from './support';

const world = serverForFile();

// First in the file, while the database holds nobody else.
it('leaves only the trial marker and used nonces, whatever is in flight', async () => {
  const phone = await world.server.signIn('leaving');
  const tablet = await world.server.signIn('leaving');
  const request = message();
  await syncOnce(phone, null, [evening('2027-03-01', 'private')]);
  await phone.call('POST /companion', request);
  await phone.call('POST /companion/reports', { messageId: request.id });
  await phone.call('POST /purchases', purchase());
  const waiting = stallModel(world);
  const lateReply = phone.call('POST /companion', message());
  const resume = await waiting;
  const before = await allRows(world.server);
  expect(Object.keys(before.filled)).toHaveLength(before.tableCount - 1);

  expect((await phone.call('DELETE /account')).body).toEqual({ revokeAppleManually: false });

  resume('Too late');
  expect(refusal(await lateReply)).toBe('401 signed_out');
  const changes = [evening('2027-03-02', 'private')];
  expect(refusal(await tablet.call('POST /sync', { changes }))).toBe('401 signed_out');
  const alreadyAdmitted = push(sqlSyncStore(world.server.context.pool, phone.userId), 2, changes);
  await expect(alreadyAdmitted).rejects.toMatchObject({ code: 'signed_out' });

  const { filled } = await allRows(world.server);
  expect(Object.keys(filled).sort()).toEqual(['TrialMarker', 'UsedNonce']);
  expect(JSON.stringify(filled)).not.toMatch(`leaving|private|${phone.userId}`);
  expect(await pullAll(await world.server.signIn('leaving'))).toEqual([]);
});

it('touches no other account', async () => {
  const [leaving, staying] = [await world.server.signIn(), await world.server.signIn()];
  const record = evening('2027-03-01', 'still here');
  await syncOnce(staying, null, [record]);
  await leaving.call('DELETE /account');
  expect(await pullAll(staying)).toEqual([record]);
});

it('restarts neither the trial nor the day', async () => {
  const first = await freeSession(world, 'returning');
  await first.call('POST /companion', message());
  await first.call('DELETE /account');
  await (await world.server.signIn('returning')).call('DELETE /account');

  const again = await world.server.signIn('returning');
  expect(again.userId).not.toBe(first.userId);
  expect(again.entitlement).toMatchObject({
    tier: 'free',
    trialEndsAt: NOON + TRIAL_MS,
    creditsLeft: 4,
  });
  expect((await again.call('GET /entitlement/ledger')).body.entries).toMatchObject([
    { reason: 'carried', change: -1 },
    { reason: 'refill', change: 5 },
  ]);
});

it('succeeds when the identity already has a marker, as after a change of secret', async () => {
  const { prisma } = world.server.context;
  await (await world.server.signIn('twice')).call('DELETE /account');
  const markers = await prisma.trialMarker.findMany();
  const again = await world.server.signIn('twice');
  await prisma.trialMarker.createMany({ data: markers, skipDuplicates: true });
  expect((await again.call('DELETE /account')).status).toBe(200);
});

it('forgets the identity after 12 months', async () => {
  for (const identity of ['early', 'late']) {
    await (await world.server.signIn(identity)).call('DELETE /account');
  }
  world.now += 364 * DAY_MS;
  expect((await world.server.signIn('early')).entitlement.tier).toBe('free');
  world.now += 2 * DAY_MS;
  await sweep(world.server.context);
  expect(await world.server.context.prisma.trialMarker.count()).toBe(0);
  expect((await world.server.signIn('late')).entitlement.tier).toBe('trial');
});
