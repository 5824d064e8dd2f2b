import { z } from 'zod';
import { fitsLimit, isBlank, TEXT_LIMITS } from '../text';
import { MAX_LATITUDE, STILLNESS_MINUTES, STILLNESS_MODES, WEATHER_TAGS } from './entries';

/** The messages that text fields fail with. Screens turn them into sentences. */
export type TextProblem = 'required' | 'too_long';

export const dateSchema = z.iso.date();
export const timestampSchema = z.int().nonnegative();
export const idSchema = z.guid();

export function optionalText(limit: number): z.ZodString {
  return z.string().refine((text) => fitsLimit(text, limit), 'too_long' satisfies TextProblem);
}

export function requiredText(limit: number): z.ZodString {
  return optionalText(limit).refine((text) => !isBlank(text), 'required' satisfies TextProblem);
}

const dayFields = { dayId: idSchema, createdAt: timestampSchema };

export const stillnessSchema = z.object({
  mode: z.enum(STILLNESS_MODES),
  plannedMin: z.int().min(STILLNESS_MINUTES.min).max(STILLNESS_MINUTES.max),
  completedSec: z.int().nonnegative(),
  skipped: z.boolean(),
});

type TextRule = (limit: number) => z.ZodString;

function morningWith(required: TextRule, optional: TextRule) {
  const thankYou = z.object({
    id: idSchema,
    text: required(TEXT_LIMITS.thankYou),
    to: optional(TEXT_LIMITS.to),
  });
  return z.object({
    ...dayFields,
    thankYous: z.tuple([thankYou, thankYou, thankYou]),
    identity: z.object({
      actingAs: required(TEXT_LIMITS.actingAs),
      action: required(TEXT_LIMITS.action),
    }),
    stillness: stillnessSchema.nullable(),
    moveRestore: z.object({
      move: required(TEXT_LIMITS.move),
      restore: required(TEXT_LIMITS.restore),
    }),
  });
}

const draftText: TextRule = () => optionalText(TEXT_LIMITS.draft);

export const morningSchema = morningWith(requiredText, optionalText);

/** A draft may be empty or over the limits: text is never cut. */
export const draftSchema = morningWith(draftText, draftText);

export const closeOutSchema = z.object({
  moveDone: z.boolean().nullable(),
  restoreDone: z.boolean().nullable(),
  energy: z.int().min(1).max(5),
  weather: z.enum(WEATHER_TAGS).nullable(),
  line: optionalText(TEXT_LIMITS.line),
});

export const eveningSchema = closeOutSchema.extend({ ...dayFields, savedAt: timestampSchema });

export const reminderTimeSchema = z.iso.time({ precision: -1 }).nullable();
export const latitudeSchema = z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE);

/** Each setting is its own record, so changing one on one phone never undoes another. */
export const settingSchemas = {
  morningReminder: reminderTimeSchema,
  eveningReminder: reminderTimeSchema,
  /** Oldest first. The first has no start and also covers every earlier day. */
  latitudes: z.array(z.object({ from: dateSchema.nullable(), latitude: latitudeSchema })).max(1000),
  lenses: z.boolean(),
  lookBack: z.boolean(),
};

/** A message never changes. It counts as sent once a reply names it in `replyTo`. */
export const chatMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: optionalText(TEXT_LIMITS.draft),
  createdAt: timestampSchema,
  replyTo: idSchema.nullable(),
  /** The reply is the app's fixed safety message, and `text` is empty. */
  safety: z.boolean(),
});

export type Morning = z.infer<typeof morningSchema>;
export type ThankYou = Morning['thankYous'][number];
export type Stillness = z.infer<typeof stillnessSchema>;
export type CloseOut = z.infer<typeof closeOutSchema>;
export type Evening = z.infer<typeof eveningSchema>;
export type Settings = {
  [Name in keyof typeof settingSchemas]: z.infer<(typeof settingSchemas)[Name]>;
};
export type ChatMessage = z.infer<typeof chatMessageSchema>;
