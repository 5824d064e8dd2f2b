import { HOUR_MS } from '@morning/core/dates';
import type { Context } from './context';

/** Removes what has expired. Safe to run on every instance at once. */
export async function sweep({ prisma, now }: Context): Promise<void> {
  // The hour's margin covers an instance whose clock is behind.
  const expired = { where: { expiresAt: { lt: now() - HOUR_MS } } };
  await prisma.usedNonce.deleteMany(expired);
  await prisma.trialMarker.deleteMany(expired);
  await prisma.session.deleteMany(expired);
}
