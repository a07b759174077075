import { deepEqual } from 'fast-equals';
import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';

/** Compares props by value, since a rerun query returns new objects for unchanged records. */
export function memoizeRow<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, deepEqual);
}
