import { extendStroke, SIGNATURE_WIDTH, startStroke, type SignaturePoint } from '@waypost/domain/signature';
import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { SignatureImage } from './SignatureImage';

interface SignaturePadProps {
  path: string;
  /** Takes an updater, because several touches can arrive between two renders. */
  onChange: (updatePath: (path: string) => string) => void;
}

export function SignaturePad({ path, onChange }: SignaturePadProps): ReactNode {
  const [width, setWidth] = useState(SIGNATURE_WIDTH);
  // On Android, locationX refers to another view once the finger leaves the pad, so strokes use page coordinates.
  const pageOriginRef = useRef({ x: 0, y: 0 });

  function convertToPoint({ nativeEvent }: GestureResponderEvent): SignaturePoint {
    const scale = SIGNATURE_WIDTH / width;
    const origin = pageOriginRef.current;
    return { x: (nativeEvent.pageX - origin.x) * scale, y: (nativeEvent.pageY - origin.y) * scale };
  }

  function handleTouchStart(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pageOriginRef.current = { x: pageX - locationX, y: pageY - locationY };
    const point = convertToPoint(event);
    onChange((currentPath) => startStroke(currentPath, point));
    // Keeps an enclosing native scroll view from taking over the touch.
    return true;
  }

  function handleTouchMove(event: GestureResponderEvent): void {
    const point = convertToPoint(event);
    onChange((currentPath) => extendStroke(currentPath, point));
  }

  return (
    <View
      role="group"
      aria-label="Signature pad"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
    >
      <SignatureImage path={path} />
    </View>
  );
}
