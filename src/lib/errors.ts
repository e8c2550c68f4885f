/** A sentence that says what the user can do about an error. */
export function adviceFor(error: unknown): string {
  const isDiskFull = /disk is full|SQLITE_FULL|ENOSPC|no space left/i.test(String(error));
  return isDiskFull
    ? 'Your phone is out of storage. Free some up, then try again.'
    : 'Please try again.';
}
