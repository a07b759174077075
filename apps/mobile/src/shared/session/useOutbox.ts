import type { PhotoParentCollection } from '@eixo/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxItem, OutboxState } from '../outbox';
import { useWorkspace } from './WorkspaceContext';

/** `selectValue` may return a new array or object; it is compared shallowly. */
export function useOutboxState<Value>(selectValue: (state: OutboxState) => Value): Value {
  return useStore(useWorkspace().outbox.state, useShallow(selectValue));
}

/** The records of `collection` that the server does not have yet, oldest first. */
export function useOutboxItems<C extends PhotoParentCollection>(collection: C): OutboxItem<C>[] {
  return useOutboxState(({ items }) =>
    items.filter((item): item is OutboxItem<C> => item.collection === collection),
  );
}
