/** The angles offered for a thank-you, so that the same three things don't come up every day. */
export const LENSES = [
  'person',
  'sensed',
  'surprise',
  'worked',
  'nearMiss',
  'place',
  'stranger',
  'pastSelf',
  'body',
  'object',
  'words',
  'rest',
  'living',
  'hardMorning',
] as const;

export type Lens = (typeof LENSES)[number];
