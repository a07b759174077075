const ZERO_WIDTH_SPACE = '\u200b';

/** For display only. An address that is wider than its line then wraps at its `@` or a dot, not inside a word. */
export function addEmailBreaks(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
