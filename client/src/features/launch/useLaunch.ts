import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Uniwind } from 'uniwind';
import { FONT_FILES } from '@/config/fonts';
import { isJournalClaimedElsewhere, retryLaunch } from '@/device/hosting';
import type { ReadFailure } from '@/features/journal/journalApi';
import { useAppSelector } from '@/features/store/hooks';
import { useToday } from '@/features/today/useToday';
import { useBackgroundWork } from './useBackgroundWork';

/** A reloading tab can briefly wait for its own earlier self. */
const OTHER_TAB_CHECK_MS = 500;

/** While the journal is `opening`, the screens are already being built behind the splash. */
export type Launch = {
  state: 'loading' | 'opening' | 'ready' | 'otherTab' | ReadFailure;
  retry: () => void;
};

/** Holds the splash until the fonts, flags and today's entry are all in hand. */
export function useLaunch(): Launch {
  const [fontsLoaded, fontsError] = useFonts(FONT_FILES);
  const flagsLoaded = useAppSelector(({ flags }) => flags._persist?.rehydrated);
  const theme = useAppSelector(({ flags }) => flags.theme);
  const today = useToday();
  const [elsewhere, setElsewhere] = useState(false);

  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);

  useEffect(() => {
    const timer = setTimeout(
      () => void isJournalClaimedElsewhere().then(setElsewhere),
      OTHER_TAB_CHECK_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const waiting = elsewhere ? 'otherTab' : 'opening';
  const opened = today.data ? 'ready' : ((today.error as ReadFailure | undefined) ?? waiting);
  const state = (fontsLoaded || fontsError) && flagsLoaded ? opened : 'loading';

  useEffect(() => {
    if (state !== 'loading' && state !== 'opening') hide();
  }, [state]);

  useBackgroundWork(state === 'ready');

  return { state, retry: () => retryLaunch(today.refetch) };
}
