import type { Morning } from '@morning/core/journal/schemas';
import type { FieldPath } from 'react-hook-form';

export const STEPS = ['thankful', 'identity', 'stillness', 'moveRestore'] as const;
export type StepName = (typeof STEPS)[number];

/** Each step's text fields, in the order in which they appear. */
export const STEP_FIELDS: Record<StepName, FieldPath<Morning>[]> = {
  thankful: ([0, 1, 2] as const).flatMap(
    (index) => [`thankYous.${index}.text`, `thankYous.${index}.to`] as const,
  ),
  identity: ['identity.actingAs', 'identity.action'],
  stillness: [],
  moveRestore: ['moveRestore.move', 'moveRestore.restore'],
};
