import type { DateLabel } from '@morning/core/dates';
import { blankMorning } from '@morning/core/journal/newEntry';
import type { Morning } from '@morning/core/journal/schemas';
import { shownRevs } from '@morning/core/records/record';
import { autosave, unsavedValue } from '@/features/drafts/autosave';
import {
  discardDrafts,
  keepLocal,
  openLocalDraft,
  recallLocal,
  retireDrafts,
} from '@/features/drafts/draft';
import type { Draft, DraftState } from '@/features/drafts/draft';
import { finishMorning, readDay } from '@/storage/days';
import { journal } from '@/storage/journal';
import { editorKey } from '@/storage/localValues';
import { saveRecord } from '@/storage/records';
import type { Session } from '@/storage/session';

/** Where the user is in the flow. Kept apart from the draft, so that moving is not a change. */
export type Place = { step: number; timerEndsAt: number | null };

export type Ritual = {
  date: DateLabel;
  draft: Draft<Morning, Morning>;
  place: Place;
  keepPlace: (place: Place) => void;
};

const START: Place = { step: 0, timerEndsAt: null };

/** An unfinished morning is a record of its own, so that it is backed up too. */
function syncedDraft(date: DateLabel, key: string, stored: DraftState<Morning>): Ritual['draft'] {
  const state = unsavedValue<DraftState<Morning>>(`${key}/draft`) ?? stored;
  let finished: string[] = [];
  return {
    initial: state.values,
    isEdit: false,
    resumed: state.over.length > 0,
    change(values) {
      state.values = values;
      autosave(`${key}/draft`, state, () =>
        journal.run(async (session) => {
          const save = {
            kind: 'draft',
            key: date,
            body: values,
            over: state.over,
            outbox: 'typing',
          } as const;
          state.over = [await saveRecord(session, save)];
        }),
      );
    },
    async commit(values) {
      const rev = await retireDrafts(key, (session) =>
        finishMorning(session, date, values, { morning: finished, draft: state.over }),
      );
      finished = [rev];
    },
    discard: () => discardDrafts(key),
  };
}

export async function openRitual(session: Session, date: DateLabel): Promise<Ritual> {
  const day = await readDay(session, date);
  const values = day.morning ?? blankMorning(day, session);

  if (day.morningStatus === 'done') {
    const draft = await openLocalDraft<Morning, Morning>(session, {
      key: editorKey({ kind: 'morning', key: date }),
      fresh: { values, over: shownRevs(day.records.morning) },
      isEdit: true,
      save: (writing, morning, over) =>
        finishMorning(writing, date, morning, { morning: over, draft: [] }),
    });
    return { date, draft, place: START, keepPlace: () => {} };
  }

  const key = editorKey({ kind: 'draft', key: date });
  return {
    date,
    draft: syncedDraft(date, key, { values, over: shownRevs(day.records.draft) }),
    place: (await recallLocal<Place>(session, `${key}/place`)) ?? START,
    keepPlace: (place) => keepLocal(`${key}/place`, place),
  };
}
