/** Many desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // The sheet was closed, or is still open from the last press.
    if (error.name !== 'AbortError' && error.name !== 'InvalidStateError') throw error;
  });
  return 'offered';
}
