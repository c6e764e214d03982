import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { SEVERITY_ICONS, type Severity } from './severity';
import { Text } from './Text';
import { addOpacity, darkColors, getTintColor, radii, sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

export interface BannerProps {
  severity: Severity;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole banner a button, which ends with `actionLabel` or a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

export function Banner({ severity, title, message, icon, onPress, actionLabel }: BannerProps): ReactNode {
  const style = [
    styles.banner,
    { backgroundColor: getTintColor(severity), borderColor: addOpacity(darkColors[severity], 0.4) },
  ];
  const content = (
    <Row flex align="flex-start">
      <Icon name={icon ?? SEVERITY_ICONS[severity]} size={18} color={severity} />
      <Column flex gap="xxs">
        {title ? (
          <Text variant="secondaryStrong" color={severity} style={styles.text}>
            {title}
          </Text>
        ) : null}
        {message ? <Text style={styles.text}>{message}</Text> : null}
      </Column>
    </Row>
  );
  if (!onPress)
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={[title, message, actionLabel].filter(Boolean).join(' ')}
      onPress={() => onPress()}
      style={style}
    >
      {content}
      {actionLabel ? (
        <Text variant="secondaryStrong" color={severity}>
          {actionLabel}
        </Text>
      ) : (
        <Icon name="chevron-forward" size={18} color={severity} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  text: { fontSize: 14, lineHeight: 19 },
});
