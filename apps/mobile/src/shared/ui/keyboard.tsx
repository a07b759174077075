import { spacing } from '@eixo/design-tokens';
import {
  type ReactNode,
  type Ref,
  type RefObject,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, Platform, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves room for the hint or error below the focused input. */
const FOCUSED_INPUT_MARGIN = spacing.xl * 2;

/** The height that the keyboard covers above the bottom safe-area inset; 0 while it is closed. */
export function useKeyboardInset(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0));

  useEffect(() => {
    // Android sends only the `Did` events. On iOS they correct a `Will` event sent before this subscription.
    const subscriptions = [
      ...(['keyboardWillShow', 'keyboardDidShow'] as const).map((eventName) =>
        Keyboard.addListener(eventName, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      ),
      ...(['keyboardWillHide', 'keyboardDidHide'] as const).map((eventName) =>
        Keyboard.addListener(eventName, () => setHeight(0)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // iOS includes the bottom inset in the keyboard's height, and Android excludes it.
  return Platform.OS === 'ios' ? Math.max(0, height - insets.bottom) : height;
}

/** Scrolls the focused input into view when the keyboard opens on iOS. Android's scroll view does so natively. */
export function FieldScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The callback is not called for an input outside `contentRef`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, top, _width, height) => {
          const offset = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - viewport.current.height);
          if (offset > viewport.current.offset) scrollRef.current?.scrollTo({ y: offset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
    />
  );
}
