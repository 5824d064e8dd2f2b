/** Whether this launch is only the end of a sign-in, and must not start the app. Never on a phone. */
export function finishSignInPopup(): boolean {
  return false;
}
