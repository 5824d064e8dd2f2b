import { loadAsync } from 'expo-font';
import { FONT_FILES } from '@/config/fonts';
import { journal } from '@/storage/journal';

/** Starts the two slow things before React does. `useLaunch` asks again, and reports a failure. */
export function startLoading(): void {
  void Promise.allSettled([journal.run(async () => {}), loadAsync(FONT_FILES)]);
}
