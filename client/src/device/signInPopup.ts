export function finishSignInPopup(): boolean {
  return false;
}
