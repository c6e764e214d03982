import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from './Gradient';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme/theme';
import { addOpacity, gradients, radii, spacing } from './theme/tokens';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  titleVariant: 'screenTitle' | 'detailTitle';
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({
  title,
  subtitle,
  titleVariant,
  leading,
  trailing,
  children,
}: PropsWithChildren<HeaderProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top + spacing.sm, spacing.lg) }]}>
      <Gradient name="header" />
      <View style={styles.decoration} />
      <Row gap="md">
        {leading}
        <Column flex gap="none">
          <Text
            role="heading"
            variant={titleVariant}
            color="onHeader"
            numberOfLines={titleVariant === 'detailTitle' ? 2 : 1}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="onHeaderSecondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ? <Row>{trailing}</Row> : null}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: 18,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: gradients.header[0],
    overflow: 'hidden',
  },
  decoration: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 130,
    height: 110,
    borderBottomLeftRadius: 100,
    backgroundColor: addOpacity(colors.onHeader, 0.07),
  },
}));
