import type { SessionResponse } from '@morning/core/api/auth';
import type { SessionRequest } from '@morning/core/api/schemas';
import { describeError } from '../../config/log';
import { findOrCreateAccount } from '../accounts';
import type { Context } from '../context';
import { readEntitlement } from '../credits/entitlement';
import { Refusal } from '../refusal';
import { openSession } from '../sessions';
import { verifyIdToken } from './idToken';
import { redirectUris, unwrapCode } from './redirects';

type Arrival = { origin: string; timeZone?: string };

/** Signing in does not depend on this. Without a grant, deletion asks the user to revoke by hand. */
async function redeemGrant(
  { providers, log }: Context,
  request: SessionRequest,
  subject: string,
  origin: string,
): Promise<string | undefined> {
  if (!request.code) return undefined;
  const { target, code } = unwrapCode(request.code);
  const redirectUri = redirectUris(origin, request.provider)[target];
  return providers[request.provider]?.grants
    ?.redeem({ code, subject, redirectUri })
    .catch((error: unknown) => void log(`grant ${describeError(error)}`));
}

export async function signIn(
  context: Context,
  request: SessionRequest,
  { origin, timeZone }: Arrival,
): Promise<SessionResponse> {
  const provider = context.providers[request.provider];
  if (!provider) throw new Refusal('sign_in_unavailable');
  const proof = await verifyIdToken(provider, request, context.now());
  const grant = await redeemGrant(context, request, proof.subject, origin);

  const session = await context.prisma.$transaction(async (tx) => {
    const { count } = await tx.usedNonce.createMany({
      data: { hash: proof.nonceHash, expiresAt: proof.acceptedUntil },
      skipDuplicates: true,
    });
    if (count === 0) throw new Refusal('sign_in_refused');

    const identity = { provider: request.provider, subject: proof.subject };
    const userId = await findOrCreateAccount(context, tx, identity, timeZone);
    if (grant) await tx.account.update({ where: { id: userId }, data: { grant } });
    return { token: await openSession(context, tx, userId), userId };
  });
  const entitlement = await readEntitlement(context, { accountId: session.userId, timeZone });
  return { ...session, entitlement };
}
