import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme/theme';
import { radii, spacing } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

/** A card that is one control. It must not contain other controls, which screen readers could not reach. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
