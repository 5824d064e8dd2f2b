import type { PatternsReport } from '@morning/core/patterns/report';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { readEnergyLog } from '@/storage/energy';
import { readSettings } from '@/storage/settings';

export const patternsApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    patterns: build.query<PatternsReport, void>({
      async queryFn() {
        const [read, { computeReport }] = await Promise.all([
          fromJournal(async (session) => ({
            log: await readEnergyLog(session),
            latitudes: (await readSettings(session)).latitudes,
          })),
          // Imported here, it stays out of the shared bundle that a browser loads at launch.
          import('./computeReport'),
        ]);
        if ('error' in read) return read;
        return { data: await computeReport(read.data.log, read.data.latitudes) };
      },
      providesTags: ['evening', 'setting'],
    }),
  }),
});

export function usePatterns(): Query<PatternsReport> {
  return patternsApi.usePatternsQuery();
}
