import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme/theme';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from './theme/tokens';

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'overline', 'caption'];

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Without flexShrink, text in a row overflows on a phone instead of wrapping.
      style={[typography[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
