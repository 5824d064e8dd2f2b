import { z } from 'zod';
import {
  closeOutSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  settingSchemas,
  stillnessSchema,
} from '../journal/schemas';
import { revSchema } from '../records/schema';

/** A day before 1970 may be dated so, but a stored time is never negative. */
const timeSchema = z.int().transform((time) => Math.max(0, time));
const text = z.string().nullish();
const answer = z.boolean().nullish();

/** The shape of a day. The limits on its text are held by the record that is made from it. */
export const fileDaySchema = z.object({
  id: idSchema,
  date: dateSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
  morningStatus: z.enum(['not_started', 'in_progress', 'done']),
  thankYous: z
    .array(z.object({ id: idSchema.nullish(), position: z.literal([1, 2, 3]), text, to: text }))
    .refine((list) => new Set(list.map(({ position }) => position)).size === list.length)
    .nullish(),
  identity: z.object({ actingAs: text, action: text }).nullish(),
  stillness: stillnessSchema.nullish(),
  moveRestore: z
    .object({ move: text, restore: text, moveDone: answer, restoreDone: answer })
    .nullish(),
  evening: z
    .object({
      energy: closeOutSchema.shape.energy,
      weather: closeOutSchema.shape.weather.optional(),
      line: closeOutSchema.shape.line.nullish(),
      savedAt: timeSchema,
      dayId: idSchema.optional(),
      createdAt: timeSchema.optional(),
    })
    .nullish(),
});

const versionSchema = z.object({
  rev: revSchema,
  updatedAt: timeSchema,
  check: z.string().optional(),
  /** Absent where `days` or `settings` holds it. */
  body: z.unknown().optional(),
});

export const fileRecordSchema = versionSchema.extend({
  kind: z.string(),
  key: z.string(),
  others: z.array(versionSchema).default([]),
  replaces: z.array(revSchema).default([]),
});

/** Days and records are checked one by one, so that the first fault ends the reading. */
export const fileSchema = z.object({
  exportedAt: timeSchema.default(0),
  settings: z
    .object({ ...settingSchemas, latitude: latitudeSchema.nullable() })
    .partial()
    .nullish(),
  days: z.array(z.unknown()),
  records: z.array(z.unknown()).default([]),
});

export type FileDay = z.infer<typeof fileDaySchema>;
export type FileRecord = z.infer<typeof fileRecordSchema>;
export type FileSettings = NonNullable<z.infer<typeof fileSchema>['settings']>;
