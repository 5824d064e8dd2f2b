import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { FONT_FILES } from '@/config/fonts';
import { journal } from '@/storage/journal';

/**
 * Holds the splash, and starts the two slow things before React does. `useLaunch` asks for them
 * again, and reports a failure.
 */
export function startLoading(): void {
  void preventAutoHideAsync();
  void Promise.allSettled([journal.run(async () => {}), loadAsync(FONT_FILES)]);
}
