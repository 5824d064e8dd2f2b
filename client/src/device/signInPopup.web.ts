import { WEB_RETURN_PATH } from '@morning/core/api/auth';

export function finishSignInPopup(): boolean {
  if (location.pathname !== WEB_RETURN_PATH) return false;
  void import('expo-web-browser').then(({ maybeCompleteAuthSession }) => {
    // With no sign-in waiting, as when the address is opened from history, go to the app.
    if (maybeCompleteAuthSession().type === 'failed') location.replace('/');
  });
  return true;
}
