import type { LocalHour } from '@morning/core/journal/schedule';
import { useAppSelector } from '@/features/store/hooks';

/** The local date and hour. It changes on the hour, on return to the app and with the zone. */
export function useNow(): LocalHour {
  return useAppSelector((state) => state.clock);
}
