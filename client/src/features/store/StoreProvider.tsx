import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { start as startClock } from '@/features/clock/start';
import { journalApi } from '@/features/journal/journalApi';
import { journal } from '@/storage/journal';
import { createStore } from './store';

type Props = { children: ReactNode };

export function StoreProvider({ children }: Props): ReactNode {
  const [store] = useState(createStore);

  useEffect(() => {
    persistStore(store);
    const stops = [
      startClock(store),
      journal.onChange((kinds) => store.dispatch(journalApi.util.invalidateTags(kinds))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}
