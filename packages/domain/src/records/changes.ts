import { deepEqual } from 'fast-equals';

/** The entries of `after` whose values differ from those in `before`. */
export function getChangedFields<Fields extends object>(before: object, after: Fields): Partial<Fields> {
  const beforeValues = new Map(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => !deepEqual(beforeValues.get(field), value)),
  ) as Partial<Fields>;
}

export function hasChangedFields(before: object, after: object): boolean {
  return Object.keys(getChangedFields(before, after)).length > 0;
}
