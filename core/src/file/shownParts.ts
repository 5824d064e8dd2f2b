import { v5 as uuidFromName } from 'uuid';
import { draftSchema, morningSchema } from '../journal/schemas';
import type { Evening, Morning, Settings, ThankYou } from '../journal/schemas';
import { DEFAULT_SETTINGS } from '../journal/settings';
import type { Bodies, Kind, RecordId } from '../records/record';
import { fingerprint } from './fingerprint';
import { parseOrRefuse } from './problem';
import type { FileDay, FileSettings } from './schema';

const THANK_YOU_NAMESPACE = '5b7d1c0e-92a4-4f36-8e1b-c3d06a9f4275';

/** The content of one record, as `days` or `settings` spells it out. */
export type ShownPart = RecordId & {
  body: Bodies[Kind];
  updatedAt: number;
  /** A default, which is stored only if the file has a record of its being chosen. */
  isDefault?: boolean;
};

function morningOf(day: FileDay): Morning {
  const thankYou = (position: number): ThankYou => {
    const found = day.thankYous?.find((given) => given.position === position);
    return {
      id: found?.id ?? uuidFromName(`${day.date}/${position}/${day.id}`, THANK_YOU_NAMESPACE),
      text: found?.text ?? '',
      to: found?.to ?? '',
    };
  };
  return {
    dayId: day.id,
    createdAt: day.createdAt,
    thankYous: [thankYou(1), thankYou(2), thankYou(3)],
    identity: { actingAs: day.identity?.actingAs ?? '', action: day.identity?.action ?? '' },
    stillness: day.stillness ?? null,
    moveRestore: { move: day.moveRestore?.move ?? '', restore: day.moveRestore?.restore ?? '' },
  };
}

function eveningOf({ id, createdAt, evening, moveRestore }: FileDay): Evening | null {
  if (!evening) return null;
  return {
    dayId: id,
    createdAt,
    ...evening,
    weather: evening.weather ?? null,
    line: evening.line ?? '',
    moveDone: moveRestore?.moveDone ?? null,
    restoreDone: moveRestore?.restoreDone ?? null,
  };
}

/** A morning that is marked done without all its parts. It is read as one in progress. */
export function lacksParts({ morningStatus, thankYous, identity, moveRestore }: FileDay): boolean {
  return morningStatus === 'done' && !(thankYous?.length === 3 && identity && moveRestore);
}

/** Writing is kept whatever the day's status says. */
function isBegun({ morningStatus, thankYous, identity, moveRestore }: FileDay): boolean {
  const texts = [identity?.actingAs, identity?.action, moveRestore?.move, moveRestore?.restore];
  return (
    morningStatus !== 'not_started' ||
    texts.some(Boolean) ||
    Boolean(thankYous?.some(({ text }) => text))
  );
}

export function dayParts(day: FileDay): ShownPart[] {
  const { date, updatedAt } = day;
  const parts: ShownPart[] = [];
  if (isBegun(day)) {
    const done = day.morningStatus === 'done' && !lacksParts(day);
    const body = parseOrRefuse(done ? morningSchema : draftSchema, morningOf(day), { date });
    parts.push({ kind: done ? 'morning' : 'draft', key: date, body, updatedAt });
  }
  const evening = eveningOf(day);
  if (evening) parts.push({ kind: 'evening', key: date, body: evening, updatedAt });
  return parts;
}

export function settingParts({ latitude, ...given }: FileSettings, updatedAt: number): ShownPart[] {
  // A `latitude` that the history does not end with is a correction, and holds for every day.
  if (latitude !== undefined && latitude !== (given.latitudes?.at(-1)?.latitude ?? null))
    given.latitudes = latitude === null ? [] : [{ from: null, latitude }];
  return Object.entries(given).map(([key, value]) => ({
    kind: 'setting',
    key,
    body: { value },
    updatedAt,
    isDefault: fingerprint(value) === fingerprint(DEFAULT_SETTINGS[key as keyof Settings]),
  }));
}
