import { z } from 'zod';
import { keyForName } from '../chat/reply';
import {
  closeOutSchema,
  dateSchema,
  idSchema,
  optionalText,
  requiredText,
} from '../journal/schemas';
import { TEXT_LIMITS } from '../text';
import { PROVIDERS } from './auth';
import { CHECK_IN_DAYS, HISTORY_MESSAGES } from './companion';
import { SYNC_LIMITS } from './sync';

export const sessionRequestSchema = z.object({
  provider: z.enum(PROVIDERS),
  idToken: z.string().min(1).max(8_192),
  /** The secret whose hex SHA-256 is the ID token's nonce. */
  nonce: z.string().min(1).max(256),
  code: z.string().max(2_048).nullish(),
});

function orNull<Field extends z.ZodType>(field: Field) {
  return field.nullable().default(null);
}

const checkInSchema = z.object({
  date: dateSchema,
  thankYous: z.array(optionalText(TEXT_LIMITS.thankYou)).max(3).default([]),
  identity: orNull(
    z.object({
      actingAs: optionalText(TEXT_LIMITS.actingAs),
      action: optionalText(TEXT_LIMITS.action),
    }),
  ),
  moveRestore: orNull(
    z.object({
      move: optionalText(TEXT_LIMITS.move),
      restore: optionalText(TEXT_LIMITS.restore),
      moveDone: orNull(z.boolean()),
      restoreDone: orNull(z.boolean()),
    }),
  ),
  energy: orNull(closeOutSchema.shape.energy),
  line: orNull(closeOutSchema.shape.line),
});

const historyMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: optionalText(TEXT_LIMITS.draft),
});

/** Checks the length first, so that an overlong list is refused without being read. */
function listOf<Item extends z.ZodType>(item: Item, limit: number) {
  return z.array(z.unknown()).max(limit).pipe(z.array(item)).default([]);
}

const messageIdSchema = z
  .string()
  .regex(/^[ -~]{1,128}$/)
  .transform((id) => (idSchema.safeParse(id).success ? id : keyForName(id)));

export const companionRequestSchema = z.object({
  /** The key of the user's `chat` record. A retry sends the same one. */
  id: messageIdSchema,
  message: requiredText(TEXT_LIMITS.message),
  history: listOf(historyMessageSchema, HISTORY_MESSAGES),
  checkins: listOf(checkInSchema, CHECK_IN_DAYS),
});

/** Names the user's message whose reply is being reported: the reply's `replyTo`. */
export const reportRequestSchema = z.object({ messageId: messageIdSchema });

export const purchaseRequestSchema = z.object({ receipt: z.string().min(1).max(32_768) });

/** Each change is checked on its own, so that one bad record does not block the rest. */
export const syncRequestSchema = z.object({
  /** Zero is the beginning. Any other number, such as a time, is a cursor that was never issued. */
  since: orNull(
    z.union([z.string().max(100), z.number().transform((at) => (at ? `${at}` : null))]),
  ),
  changes: z.array(z.unknown()).max(SYNC_LIMITS.pushRecords),
});

export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
export type HistoryMessage = z.infer<typeof historyMessageSchema>;
export type CompanionRequest = z.infer<typeof companionRequestSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
