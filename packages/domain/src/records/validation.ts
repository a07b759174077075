import type * as z from 'zod';

import { DomainError, type ErrorCode } from '../core';

export function isErrorCode(text: string): text is ErrorCode {
  return /^[a-z]+\.\w+$/i.test(text);
}

/** Parses `value`, or throws the first issue as a `DomainError` whose `field` parameter is the issue's path. */
export function parseOrThrow<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const code = issue && isErrorCode(issue.message) ? issue.message : 'common.invalidValue';
  throw new DomainError(code, { field: issue?.path.join('.') ?? '' });
}
