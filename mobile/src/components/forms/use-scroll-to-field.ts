import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '../ui';

interface FieldScrolling {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  recordFieldOffset: (index: number, offsetY: number) => void;
}

/** Scrolls to the field at `fieldIndex` after the first layout, and whenever `submitCount` changes. */
export function useScrollToField(fieldIndex: number | undefined, submitCount: number): FieldScrolling {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef<number[]>([]);
  const [hasLayout, setHasLayout] = useState(false);

  const scrollToField = useEffectEvent(() => {
    const offsetY = fieldIndex === undefined ? undefined : offsetsRef.current[fieldIndex];
    if (offsetY !== undefined) scrollViewRef.current?.scrollTo({ y: offsetY - spacing.lg });
  });
  useEffect(() => scrollToField(), [hasLayout, submitCount]);

  function recordFieldOffset(index: number, offsetY: number): void {
    offsetsRef.current[index] = offsetY;
    setHasLayout(true);
  }

  return { scrollViewRef, recordFieldOffset };
}
