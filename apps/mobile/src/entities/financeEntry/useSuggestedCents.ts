import { useEffect, useRef } from 'react';
import type { FieldPathByValue, FieldValues, PathValue } from 'react-hook-form';

import type { Form } from '@/shared/form';

/** Keeps the field `name` equal to `suggestedCents` until the user types another amount. */
export function useSuggestedCents<Values extends FieldValues, Name extends FieldPathByValue<Values, number>>(
  { getValues, setValue }: Form<Values>,
  name: Name,
  suggestedCents: number,
): void {
  const previousCents = useRef(suggestedCents);
  useEffect(() => {
    if (getValues(name) === previousCents.current) setValue(name, suggestedCents as PathValue<Values, Name>);
    previousCents.current = suggestedCents;
  }, [getValues, setValue, name, suggestedCents]);
}
