export type ErrorParams = Record<string, string | number>;

/** `<area>.<name>`. The app shows the translation at `<area>.errors.<name>`. */
export type ErrorCode = `${string}.${string}`;

/** A refusal that the user can act on. It crosses the callable boundary with its `code` and `params`. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params: ErrorParams = {},
  ) {
    super(`${code} ${JSON.stringify(params)}`);
    this.name = 'DomainError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof DomainError && error.code === code;
}
