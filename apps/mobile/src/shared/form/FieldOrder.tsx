import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useState,
} from 'react';
import type { TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FieldOrderContext = createContext<Set<InputRef> | null>(null);

/** Lets the keyboard's Next key move through the text fields below it, in the order in which they mounted. */
export function FieldOrder({ children }: PropsWithChildren): ReactNode {
  const [inputRefs] = useState(() => new Set<InputRef>());
  return <FieldOrderContext value={inputRefs}>{children}</FieldOrderContext>;
}

/** Returns the function that focuses the field after `inputRef`, or closes the keyboard after the last one. */
export function useFocusNextField(inputRef: InputRef): () => void {
  const inputRefs = use(FieldOrderContext);

  useEffect(() => {
    inputRefs?.add(inputRef);
    return () => void inputRefs?.delete(inputRef);
  }, [inputRefs, inputRef]);

  return () => {
    const orderedRefs = [...(inputRefs ?? [])];
    const nextInput = orderedRefs[orderedRefs.indexOf(inputRef) + 1]?.current;
    if (nextInput) nextInput.focus();
    else inputRef.current?.blur();
  };
}
