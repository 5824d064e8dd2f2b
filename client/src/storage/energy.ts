import type { LoggedDay } from '@morning/core/patterns/report';
import type { Session } from './session';

/** Every saved close-out's energy and weather, read from the index alone. */
export async function readEnergyLog(session: Session): Promise<LoggedDay[]> {
  const [row] = await session.all<{ log: string }>(
    `SELECT json_group_array(json_object('date', key, 'energy', energy, 'weather', weather)) AS log
     FROM records WHERE kind = 'evening' AND live = 1`,
  );
  return JSON.parse(row?.log ?? '[]');
}
