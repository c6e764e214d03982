import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { SEVERITY_ICONS, type Severity } from './severity';
import { Text } from './Text';
import { createThemedStyles } from './theme/theme';
import { addOpacity, darkColors, radii, sizes, spacing } from './theme/tokens';
import { Tint } from './Tint';
import { Touchable } from './Touchable';

export interface BannerProps {
  severity: Severity;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole banner a button, whose first row ends with `actionLabel` or a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

function BannerAction({ severity, actionLabel }: Pick<BannerProps, 'severity' | 'actionLabel'>): ReactNode {
  if (!actionLabel) return <Icon name="chevron-forward" size={18} color={severity} />;
  return (
    <Text variant="secondaryStrong" color="accent">
      {actionLabel}
    </Text>
  );
}

export function Banner({ severity, title, message, icon, onPress, actionLabel }: BannerProps): ReactNode {
  const styles = useStyles();
  const style = [styles.banner, { borderColor: addOpacity(darkColors[severity], 0.5) }];
  const content = (
    <>
      <Tint color={severity} />
      <Icon name={icon ?? SEVERITY_ICONS[severity]} size={18} color={severity} />
      <Column flex gap="xxs">
        <Row gap="md" align="flex-start">
          <Column flex>
            {title ? (
              <Text variant="secondaryStrong" color={severity} style={styles.text}>
                {title}
              </Text>
            ) : (
              <Text style={styles.text}>{message}</Text>
            )}
          </Column>
          {onPress && <BannerAction severity={severity} actionLabel={actionLabel} />}
        </Row>
        {title && message ? <Text style={styles.text}>{message}</Text> : null}
      </Column>
    </>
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
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  text: { fontSize: 14, lineHeight: 19 },
}));
