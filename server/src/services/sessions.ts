import { DAY_MS } from '@morning/core/dates';
import jwt from 'jsonwebtoken';
import type { Transaction } from '../config/database';
import type { Context } from './context';
import { Refusal } from './refusal';
import type { SyncHead } from './sync/store';

/** Counted from a session's last use, so it never ends for someone who keeps a journal. */
const SESSION_IDLE_MS = 180 * DAY_MS;

export type SessionClaims = { accountId: string; sessionId: string };

export async function openSession(
  { now, secret }: Context,
  tx: Transaction,
  accountId: string,
): Promise<string> {
  const { id } = await tx.session.create({
    data: { accountId, expiresAt: now() + SESSION_IDLE_MS },
  });
  return jwt.sign({ sub: accountId, jti: id }, secret, { noTimestamp: true });
}

/** Needs no database, so a made-up token or a flood is turned away cheaply. */
export function readToken({ secret }: Context, token: string): SessionClaims {
  try {
    const { sub, jti } = jwt.verify(token, secret, { algorithms: ['HS256'] }) as jwt.JwtPayload;
    if (sub && jti) return { accountId: sub, sessionId: jti };
  } catch (error) {
    throw new Refusal('signed_out', error);
  }
  throw new Refusal('signed_out');
}

/** Also reads the account's sync position, so a sync with nothing to do needs no other statement. */
export async function resumeSession(
  { pool, prisma, now }: Context,
  { accountId, sessionId }: SessionClaims,
): Promise<SyncHead> {
  const { rows } = await pool.query<SyncHead & { expiresAt: number }>({
    name: 'resume-session',
    text: `SELECT s."expiresAt", a.epoch, a.seq
           FROM "Session" s JOIN "Account" a ON a.id = s."accountId"
           WHERE s.id = $1 AND a.id = $2 AND s."expiresAt" > $3`,
    values: [sessionId, accountId, now()],
  });
  const [session] = rows;
  if (!session) throw new Refusal('signed_out');

  const expiresAt = now() + SESSION_IDLE_MS;
  if (expiresAt - session.expiresAt > DAY_MS) {
    await prisma.session.updateMany({ where: { id: sessionId }, data: { expiresAt } });
  }
  return session;
}

export async function closeSession({ prisma }: Context, sessionId: string): Promise<void> {
  await prisma.session.deleteMany({ where: { id: sessionId } });
}
