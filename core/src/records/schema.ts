import { z } from 'zod';
import {
  chatMessageSchema,
  dateSchema,
  draftSchema,
  eveningSchema,
  idSchema,
  morningSchema,
  settingSchemas,
  timestampSchema,
} from '../journal/schemas';
import type { JournalRecord, Kind } from './record';

export const revSchema = z.string().regex(/^[\w-]{1,64}$/);

function recordOf(kind: Kind, key: z.ZodType<string>, body: z.ZodType) {
  return z.object({
    kind: z.literal(kind),
    key,
    versions: z
      .array(z.object({ rev: revSchema, updatedAt: timestampSchema, body: body.nullable() }))
      .min(1),
    replaces: z.array(revSchema),
  });
}

const [firstSetting, ...otherSettings] = Object.entries(settingSchemas).map(([name, value]) =>
  recordOf('setting', z.literal(name), z.object({ value })),
);

/** A record as it arrives from outside: a sync request, a sync reply or a file. */
export const recordSchema = z
  .discriminatedUnion('kind', [
    recordOf('morning', dateSchema, morningSchema),
    recordOf('draft', dateSchema, draftSchema),
    recordOf('evening', dateSchema, eveningSchema),
    recordOf('muted', idSchema, z.literal(true)),
    recordOf('chat', idSchema, chatMessageSchema),
    z.discriminatedUnion('key', [firstSetting!, ...otherSettings]),
  ])
  .refine(
    ({ versions, replaces }) => versions.every(({ rev }) => !replaces.includes(rev)),
    'A record cannot replace its own versions',
  ) as z.ZodType<JournalRecord>;
