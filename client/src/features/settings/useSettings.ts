import type { Settings } from '@morning/core/journal/schemas';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { tryWrite } from '@/features/journal/tryWrite';
import { journal } from '@/storage/journal';
import { readSettings, saveSetting } from '@/storage/settings';

const { useSettingsQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    settings: build.query<Settings, void>({
      queryFn: () => fromJournal(readSettings),
      providesTags: ['setting'],
    }),
  }),
});

export function useSettings(): Query<Settings> {
  return useSettingsQuery();
}

export function changeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Promise<boolean> {
  return tryWrite(journal.run((session) => saveSetting(session, name, value)));
}
