import { useState } from 'react';
import { exportJournal } from '@/features/data/exportJournal';
import { wipeDevice } from '@/features/data/wipeDevice';
import { useAppDispatch, useAppSelector } from '@/features/store/hooks';

type WipeOffer = {
  /** False in a browser that was opened only to delete the account. */
  offered: boolean;
  state: 'idle' | 'wiping' | 'failed';
  wipe: () => void;
  exportFirst: () => void;
};

export function useWipeOffer(): WipeOffer {
  const dispatch = useAppDispatch();
  const offered = useAppSelector(({ flags }) => flags.onboarded);
  const [state, setState] = useState<WipeOffer['state']>('idle');

  function wipe(): void {
    setState('wiping');
    dispatch(wipeDevice()).catch(() => setState('failed'));
  }

  return { offered, state, wipe, exportFirst: exportJournal };
}
