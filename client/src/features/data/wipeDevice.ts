import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetCrashReports } from '@/device/crashReports';
import { files } from '@/device/files';
import { reminders } from '@/device/reminders';
import { REMINDER_KINDS } from '@/device/reminders.types';
import { signOut } from '@/features/account/signOut';
import { supersede } from '@/features/drafts/autosave';
import { flagsSlice } from '@/features/flags/flagsSlice';
import type { AppThunk } from '@/features/store/store';
import { eraseJournal } from '@/storage/erase';

/** Returns the app to its first launch. If a step fails it rejects, and can be run again. */
export function wipeDevice(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await supersede('', async () => {
      // First, so that no sync can bring the journal back.
      await dispatch(signOut());
      await eraseJournal();
    });
    files.removeCopies();
    await forgetCrashReports();
    await Promise.all(REMINDER_KINDS.map(reminders.cancel));
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
    dispatch(flagsSlice.actions.cleared());
  };
}
