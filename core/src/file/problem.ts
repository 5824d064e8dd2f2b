import type { z } from 'zod';

type FieldCause = 'invalid' | 'required' | 'too_long' | 'repeated';

/** Why a file was refused. It names places, and never quotes the journal. */
export type FileProblem =
  | { cause: 'tooLarge' | 'empty' | 'encoding' | 'notJournal' | 'damaged' | 'newerVersion' }
  | { cause: FieldCause; field: string; date?: string };

export class RefusedFile extends Error {
  override name = 'RefusedFile';

  constructor(readonly problem: FileProblem) {
    super(problem.cause);
  }
}

/** Lists count from 1 here, as a thank-you's `position` does. */
export function fieldName(path: PropertyKey[]): string {
  return path.map((step) => (typeof step === 'number' ? step + 1 : String(step))).join(' › ');
}

export type Place = { path?: PropertyKey[]; date?: string };

export function parseOrRefuse<T>(schema: z.ZodType<T>, value: unknown, place: Place = {}): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { message, path } = result.error.issues[0]!;
  throw new RefusedFile({
    cause: message === 'required' || message === 'too_long' ? message : 'invalid',
    field: fieldName([...(place.path ?? []), ...path]),
    date: place.date,
  });
}
