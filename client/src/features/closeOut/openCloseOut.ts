import type { DateLabel } from '@morning/core/dates';
import { dayIdentity } from '@morning/core/journal/newEntry';
import type { CloseOut, Morning } from '@morning/core/journal/schemas';
import { shownRevs } from '@morning/core/records/record';
import { openLocalDraft } from '@/features/drafts/draft';
import type { Draft } from '@/features/drafts/draft';
import { readDay } from '@/storage/days';
import { editorKey } from '@/storage/localValues';
import { saveRecord } from '@/storage/records';
import type { Session } from '@/storage/session';

export type CloseOutValues = Omit<CloseOut, 'energy'> & { energy: number | null };

export type OpenedCloseOut = {
  date: DateLabel;
  /** Null unless the morning was finished. */
  items: Morning['moveRestore'] | null;
  draft: Draft<CloseOutValues, CloseOut>;
};

const BLANK: CloseOutValues = {
  moveDone: null,
  restoreDone: null,
  energy: null,
  weather: null,
  line: '',
};

export async function openCloseOut(session: Session, date: DateLabel): Promise<OpenedCloseOut> {
  const day = await readDay(session, date);
  const draft = await openLocalDraft<CloseOutValues, CloseOut>(session, {
    key: editorKey({ kind: 'evening', key: date }),
    fresh: { values: day.evening ?? BLANK, over: shownRevs(day.records.evening) },
    isEdit: day.evening !== null,
    save: (writing, closeOut, over) =>
      saveRecord(writing, {
        kind: 'evening',
        key: date,
        body: { ...closeOut, ...dayIdentity(day, writing), savedAt: writing.now() },
        over,
      }),
  });
  return {
    date,
    items: day.morningStatus === 'done' ? (day.morning?.moveRestore ?? null) : null,
    draft,
  };
}
