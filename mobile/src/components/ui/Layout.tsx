import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme/theme';
import { spacing, type SpacingName } from './theme/tokens';

type LayoutProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
};

export function Column({ gap = 'md', align, justify, flex, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, flex && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
