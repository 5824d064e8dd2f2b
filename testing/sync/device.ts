import { exchange } from '../../client/src/features/sync/exchange';
import { finishMorning, readDay } from '../../client/src/storage/days';
import { saveRecord, selectRecords } from '../../client/src/storage/records';
import { hasEntry } from '../../core/src/journal/day';
import { otherVersions } from '../../core/src/journal/otherVersions';
import { shownRevs } from '../../core/src/records/record';
import { memoryJournal } from '../sqlite';
import { morningSaying, textOf } from './entries';

/** All that Day detail lets the user read: the day itself, then its other versions. */
function readableTexts(day) {
  if (!hasEntry(day)) return [];
  const bodies = [day.morning, day.evening, ...otherVersions(day).map(({ body }) => body)];
  return bodies.filter(Boolean).map(textOf);
}

/** A request and its answer, each passed through JSON. */
export async function overWire(account, request) {
  return JSON.parse(JSON.stringify(await account.sync(JSON.parse(JSON.stringify(request)))));
}

/** The app's storage and sync code, on a SQLite in memory. */
export function makeDevice(account, journal = memoryJournal()) {
  const day = (date) => journal.run((session) => readDay(session, date));
  return {
    journal,
    day,
    texts: async (date) => readableTexts(await day(date)),
    records: () => journal.run((session) => selectRecords(session, '1 ORDER BY kind, key')),
    sync: (send = (request) => overWire(account, request), onProgress = undefined) =>
      exchange({ journal, send, onProgress }),
    save: (save) => journal.run((session) => saveRecord(session, save)),
    /** Writes the morning, or edits the one on show. */
    async writeMorning(date, text) {
      const over = { morning: shownRevs((await day(date)).records.morning), draft: [] };
      await journal.transaction((session) =>
        finishMorning(session, date, morningSaying(text), over),
      );
    },
  };
}
