import { journal } from '@/storage/journal';
import { readLocal, removeLocal, writeLocal } from '@/storage/localValues';
import type { Session } from '@/storage/session';
import { autosave, supersede, unsavedValue } from './autosave';

/** Writing in progress, and the revisions that its writer saw. */
export type DraftState<Values> = { values: Values; over: string[] };

/** What a flow edits. */
export type Draft<Values, Valid> = {
  initial: Values;
  /** A change to a saved entry, which is saved whole or discarded. */
  isEdit: boolean;
  /** Changes from an earlier visit were restored. */
  resumed: boolean;
  change: (values: Values) => void;
  commit: (values: Valid) => Promise<void>;
  discard: () => Promise<void>;
};

export function keepLocal(key: string, value: unknown): void {
  autosave(key, value, () => journal.run((session) => writeLocal(session, key, value)));
}

export async function recallLocal<T>(session: Session, key: string): Promise<T | null> {
  return unsavedValue<T>(key) ?? readLocal<T>(session, key);
}

/** Runs `write` and removes the local drafts under a prefix, all or nothing. */
export function retireDrafts(
  keyPrefix: string,
  write?: (session: Session) => Promise<unknown>,
): Promise<void> {
  return supersede(keyPrefix, () =>
    journal.transaction(async (session) => {
      await write?.(session);
      await removeLocal(session, keyPrefix);
    }),
  );
}

type LocalDraftOptions<Values, Valid> = {
  key: string;
  fresh: DraftState<Values>;
  isEdit: boolean;
  save: (session: Session, values: Valid, over: string[]) => Promise<unknown>;
};

/** A draft that stays on this device until it is saved. */
export async function openLocalDraft<Values, Valid>(
  session: Session,
  { key, fresh, isEdit, save }: LocalDraftOptions<Values, Valid>,
): Promise<Draft<Values, Valid>> {
  const kept = await recallLocal<DraftState<Values>>(session, key);
  const { values: initial, over } = kept ?? fresh;
  return {
    initial,
    isEdit,
    resumed: kept !== null,
    change: (values) => keepLocal(key, { values, over }),
    commit: (values) => retireDrafts(key, (writing) => save(writing, values, over)),
    discard: () => retireDrafts(key),
  };
}
