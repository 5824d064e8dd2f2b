import { useState } from 'react';
import { exportJournal } from '@/features/data/exportJournal';
import { supersede } from '@/features/drafts/autosave';
import { tryWrite } from '@/features/journal/tryWrite';
import { useAppDispatch } from '@/features/store/hooks';
import { eraseJournal } from '@/storage/erase';
import { completeSignIn } from './signIn';
import { signOut } from './signOut';

type Choice = 'merge' | 'export' | 'remove' | 'cancel';

type JournalChoice = {
  busy: Choice | null;
  failed: Choice | null;
  choose: (choice: Choice) => void;
};

/** What can become of a journal that has belonged to another account. */
export function useJournalChoice(): JournalChoice {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState<Choice | null>(null);
  const [failed, setFailed] = useState<Choice | null>(null);

  const actions: Record<Choice, () => Promise<boolean>> = {
    merge: () => tryWrite(dispatch(completeSignIn())),
    export: exportJournal,
    remove: () => tryWrite(supersede('', eraseJournal).then(() => dispatch(completeSignIn()))),
    cancel: () => tryWrite(dispatch(signOut())),
  };

  async function choose(choice: Choice): Promise<void> {
    if (busy) return;
    setBusy(choice);
    // A toast lies behind the dialog, so the dialog shows the failure too.
    setFailed((await actions[choice]()) ? null : choice);
    setBusy(null);
  }

  return { busy, failed, choose };
}
