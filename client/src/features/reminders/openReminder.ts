import { navigationRef } from '@/config/navigationRef';
import type { ReminderKind } from '@/device/reminders.types';
import { currentHour } from '@/features/clock/clockSlice';
import { fromJournal } from '@/features/journal/journalApi';
import { readToday } from '@/features/today/useToday';

const FLOWS = { morning: 'Ritual', evening: 'CloseOut' } as const;

/** Opens the flow that Today offers for this reminder, or Today if it is done or locked. */
export async function openReminder(kind: ReminderKind): Promise<void> {
  const today = await fromJournal((session) => readToday(session, currentHour()));
  const cards = 'data' in today ? today.data.cards : [];
  const card = cards.find(
    ({ part, state }) => part === kind && state !== 'done' && state !== 'locked',
  );
  // Without `pop` a flow that is open lower down would be moved up, which a native stack cannot do.
  if (card) navigationRef.navigate(FLOWS[kind], { date: card.date }, { pop: true });
  else navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
}
