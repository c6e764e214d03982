import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Divider } from './Layout';
import { Text } from './Text';
import { sizes, spacing, type ColorName } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column flex gap="none">
        <Text variant="bodyStrong" color={touchableProps.disabled ? 'secondaryText' : titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  card: { gap: 0, paddingVertical: spacing.xxs },
});
