import { randomUUID } from 'node:crypto';
import { CREDIT_LEASE_MS, MODEL_DEADLINE_MS } from '@morning/core/api/companion';
import type { CompanionResponse } from '@morning/core/api/companion';
import type { CompanionRequest } from '@morning/core/api/schemas';
import { replyKey, replyRecord } from '@morning/core/chat/reply';
import { canSend } from '@morning/core/credits/standing';
import { mentionsCrisis } from '@morning/core/crisis';
import type { ChatMessage } from '@morning/core/journal/schemas';
import { bodyOf, recordName } from '@morning/core/records/record';
import { fitsLimit, isBlank, TEXT_LIMITS } from '@morning/core/text';
import type { Caller, Context, Model } from '../context';
import { recheckPurchases } from '../credits/purchases';
import { entitlementOf, settleHold, withWallet } from '../credits/wallet';
import type { Locked, MessageHold } from '../credits/wallet';
import { Refusal } from '../refusal';
import { addRecord, findRecord } from '../sync/store';
import { buildPrompt, flagsRisk } from './prompt';

type Answer = Pick<ChatMessage, 'text' | 'safety'>;

// Refusals are returned from a transaction, not thrown, so that its refill and ledger lines commit.
type Outcome = CompanionResponse | Refusal;

const SAFETY: Answer = { text: '', safety: true };

function respond(context: Context, locked: Locked, reply: Answer & { createdAt: number }): Outcome {
  const entitlement = entitlementOf(context, locked);
  const shared = { createdAt: reply.createdAt, creditsLeft: entitlement.creditsLeft, entitlement };
  return reply.safety
    ? { safety: true, ...shared }
    : { safety: false, reply: reply.text, ...shared };
}

async function storedOutcome(context: Context, locked: Locked, id: string) {
  const record = await findRecord(locked.tx, locked.accountId, { kind: 'chat', key: replyKey(id) });
  const reply = bodyOf(record);
  return record && (reply ? respond(context, locked, reply) : new Refusal('not_found'));
}

async function store(context: Context, locked: Locked, messageId: string, answer: Answer) {
  const reply = { ...answer, messageId, createdAt: locked.now };
  await addRecord(locked.tx, locked.accountId, replyRecord(reply));
  return respond(context, locked, reply);
}

/** Answers at once where no model is needed or allowed. Otherwise puts a credit on hold. */
async function begin(context: Context, locked: Locked, id: string, inCrisis: boolean) {
  const stored = await storedOutcome(context, locked, id);
  if (stored) return stored;
  if (inCrisis) return store(context, locked, id, SAFETY);
  if (!context.model) return new Refusal('companion_unavailable');
  if (locked.holds.some((hold) => hold.messageId === id)) return new Refusal('reply_pending');

  const standing = entitlementOf(context, locked);
  if (!canSend(standing)) return new Refusal('no_credits');
  const hold: MessageHold = {
    id: randomUUID(),
    messageId: id,
    date: standing.creditsResetDate,
    tier: standing.tier,
    expiresAt: locked.now + CREDIT_LEASE_MS,
  };
  await locked.tx.hold.createMany({ data: { ...hold, accountId: locked.accountId } });
  return { hold, model: context.model };
}

async function ask(model: Model, request: CompanionRequest): Promise<Answer | Refusal> {
  try {
    const text = await model.complete(buildPrompt(request), AbortSignal.timeout(MODEL_DEADLINE_MS));
    if (!text || isBlank(text)) return new Refusal('model_failed');
    if (flagsRisk(text)) return SAFETY;
    return fitsLimit(text, TEXT_LIMITS.draft)
      ? { text, safety: false }
      : new Refusal('model_failed');
  } catch (error) {
    return new Refusal('model_failed', error);
  }
}

/** Stores the reply and its debit together, if this attempt's hold still stands. */
async function finish(
  context: Context,
  locked: Locked,
  hold: MessageHold,
  answer: Answer | Refusal,
) {
  const stored = await storedOutcome(context, locked, hold.messageId);
  const current = locked.holds.find(({ messageId }) => messageId === hold.messageId);
  if (current?.id !== hold.id) {
    return stored ?? new Refusal(current ? 'reply_pending' : 'model_failed');
  }
  const failed = answer instanceof Refusal;
  await settleHold(locked, hold, stored || failed || answer.safety ? 'failed' : 'reply');
  return stored ?? (failed ? answer : store(context, locked, hold.messageId, answer));
}

export async function sendMessage(
  context: Context,
  caller: Caller,
  request: CompanionRequest,
): Promise<CompanionResponse> {
  const inCrisis = mentionsCrisis(request.message);
  if (!inCrisis) await recheckPurchases(context, caller.accountId);
  let step = await withWallet(context, caller, (locked) =>
    begin(context, locked, request.id, inCrisis),
  );
  if ('hold' in step) {
    const { hold, model } = step;
    const answer = await ask(model, request);
    step = await withWallet(context, caller, (locked) => finish(context, locked, hold, answer));
  }
  if (step instanceof Refusal) throw step;
  return step;
}

export function reportReply(context: Context, caller: Caller, messageId: string): Promise<void> {
  return withWallet(context, caller, async ({ tx, accountId, now }) => {
    const reply = await findRecord(tx, accountId, { kind: 'chat', key: replyKey(messageId) });
    if (!reply) throw new Refusal('not_found');
    await tx.report.createMany({
      data: { accountId, recordName: recordName(reply), at: now },
      skipDuplicates: true,
    });
  });
}
