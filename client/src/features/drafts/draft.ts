import { journal } from '@/storage/journal';
import { readLocal, removeLocal, writeLocal } from '@/storage/localValues';
import { releaseDrafts } from '@/storage/records';
import type { Session } from '@/storage/session';
import { afterAutosave, autosave, supersede, unsavedValue } from './autosave';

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
  /** Can be repeated: a second commit is saved over the first. */
  commit: (values: Valid) => Promise<void>;
  discard: () => Promise<void>;
};

export function keepLocal(key: string, value: unknown): void {
  autosave(key, value, () => journal.run((session) => writeLocal(session, key, value)));
}

export async function recallLocal<T>(session: Session, key: string): Promise<T | null> {
  return unsavedValue<T>(key) ?? readLocal<T>(session, key);
}

/** Lets unfinished mornings be backed up and shown, after their last keystroke is saved. */
export function releaseWhenSaved(): void {
  afterAutosave('release', () => journal.run(releaseDrafts));
}

/** Runs `write` and removes the local drafts under a prefix, all or nothing. */
export function retireDrafts<T>(
  keyPrefix: string,
  write: (session: Session) => Promise<T>,
): Promise<T> {
  return supersede(keyPrefix, () =>
    journal.transaction(async (session) => {
      await removeLocal(session, keyPrefix);
      return write(session);
    }),
  );
}

export function discardDrafts(keyPrefix: string): Promise<void> {
  return retireDrafts(keyPrefix, async () => {});
}

type LocalDraftOptions<Values, Valid> = {
  key: string;
  fresh: DraftState<Values>;
  isEdit: boolean;
  /** Resolves to the new revision. */
  save: (session: Session, values: Valid, over: string[]) => Promise<string>;
};

/** A draft that stays on this device until it is saved. */
export async function openLocalDraft<Values, Valid>(
  session: Session,
  { key, fresh, isEdit, save }: LocalDraftOptions<Values, Valid>,
): Promise<Draft<Values, Valid>> {
  const kept = await recallLocal<DraftState<Values>>(session, key);
  let { over } = kept ?? fresh;
  return {
    initial: (kept ?? fresh).values,
    isEdit,
    resumed: kept !== null,
    change: (values) => keepLocal(key, { values, over }),
    async commit(values) {
      over = [await retireDrafts(key, (writing) => save(writing, values, over))];
    },
    discard: () => discardDrafts(key),
  };
}
