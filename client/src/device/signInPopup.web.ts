import { WEB_RETURN_PATH } from '@morning/core/api/auth';
// Not import(): under the dev server, its loader is not yet set up when this runs.
import { maybeCompleteAuthSession } from 'expo-web-browser';

export function finishSignInPopup(): boolean {
  if (location.pathname !== WEB_RETURN_PATH) return false;
  // With no sign-in waiting, as when the address is opened from history, go to the app.
  if (maybeCompleteAuthSession().type === 'failed') location.replace('/');
  return true;
}
