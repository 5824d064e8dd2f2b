import { createHash } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { IdentityProvider } from '../context';
import { Refusal } from '../refusal';

const CLOCK_TOLERANCE_SECONDS = 300;

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  nonce: z.string(),
  exp: z.number(),
});

export type Proof = { subject: string; nonceHash: string; acceptedUntil: number };

function refusing<T>(read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw new Refusal('sign_in_refused', error);
  }
}

/** Checks signature, issuer, audience and expiry, and that the sender knows the nonce's secret. */
export async function verifyIdToken(
  provider: IdentityProvider,
  { idToken, nonce }: { idToken: string; nonce: string },
  now: number,
): Promise<Proof> {
  const keyId = refusing(() =>
    z.string().parse(jwt.decode(idToken, { complete: true })?.header.kid),
  );
  const key = await provider.publicKey(keyId).catch((error: unknown) => {
    throw new Refusal('sign_in_unavailable', error);
  });
  if (!key) throw new Refusal('sign_in_refused');

  const claims = refusing(() =>
    claimsSchema.parse(
      jwt.verify(idToken, key, {
        algorithms: ['RS256'],
        issuer: provider.issuers,
        audience: provider.clientIds,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        clockTimestamp: now / 1000,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }),
    ),
  );
  return {
    subject: claims.sub,
    nonceHash: claims.nonce,
    acceptedUntil: (claims.exp + CLOCK_TOLERANCE_SECONDS) * 1000,
  };
}
