import { SIGNATURE_HEIGHT, SIGNATURE_STROKE_WIDTH, SIGNATURE_WIDTH } from '@waypost/domain/signature';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { lightColors, radii } from '../ui';

/** Dark ink on white in both themes, as it appears on paper. */
export function SignatureImage({ path }: { path: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={path ? 'Signature' : 'Empty signature'} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Line x1="8%" x2="92%" y1="76%" y2="76%" stroke={lightColors.raisedSurface} strokeWidth={3} />
        <Path
          d={path}
          fill="none"
          stroke={lightColors.text}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: lightColors.border,
    backgroundColor: lightColors.surface,
    overflow: 'hidden',
    // SignaturePad needs touch locations relative to itself, not to a shape in here.
    pointerEvents: 'none',
  },
});
