import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { gradients, useTheme } from '../ui';

const WIDTH = 390;
const HEIGHT = 400;
const STREET_OFFSETS = [-60, -26, 4, 40, 66, 104, 132, 170, 198, 226, 264, 298, 324, 362, 392, 428, 460];
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} -80V480M-80 ${offset}H480`).join('');
const AVENUES = 'M-80 104H480M298 -80V480M66 -80V480M-80 264H480M-40 330L480 -18M120 -80L480 292';
const PARKS = 'M108 8h58v28h-58zM328 174h60v48h-60zM8 136h28v58H8z';
const ROUTE = 'M170 66H226V104H270';

/** A drawn street map that fills its parent and fades into the background. */
export function CityIllustration({ hasRoute }: { hasRoute?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="cityFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.2" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.95" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={gradients.primary[1]} opacity={0.2} />
        <G transform="rotate(-9 195 200)" fill="none" stroke={colors.accent}>
          <Path d={PARKS} fill={colors.success} stroke="none" opacity={0.14} />
          <Path d={STREETS} strokeWidth={1.2} opacity={0.1} />
          <Path d={AVENUES} strokeWidth={5} opacity={0.12} />
          {hasRoute && (
            <G strokeLinecap="round" strokeLinejoin="round">
              <Path d={ROUTE} strokeWidth={3} strokeDasharray="1 7" />
              <Circle cx={170} cy={66} r={4} fill={colors.accent} />
              <Circle cx={298} cy={104} r={28} fill={colors.accent} fillOpacity={0.14} />
              <Circle
                cx={298}
                cy={104}
                r={7}
                fill={colors.accent}
                stroke={colors.onHeader}
                strokeWidth={2.5}
              />
            </G>
          )}
        </G>
        <Rect width={WIDTH} height={HEIGHT + 1} fill="url(#cityFade)" />
      </Svg>
    </View>
  );
}
