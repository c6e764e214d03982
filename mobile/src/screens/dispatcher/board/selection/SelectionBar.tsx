import type { ReactNode } from 'react';
import type { SelectionAction } from '../../../../components/bulk-actions/selected-tasks';
import {
  createThemedStyles,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  type ChipProps,
} from '../../../../components/ui';

const ACTIONS: (ChipProps & { action: SelectionAction })[] = [
  { action: 'assign', label: 'Assign', icon: 'person-add-outline', color: 'accent' },
  { action: 'reschedule', label: 'Reschedule', icon: 'calendar-outline', color: 'accent' },
  { action: 'cancel', label: 'Cancel tasks', icon: 'ban', color: 'error' },
];

interface SelectionBarProps {
  selectedCount: number;
  onAction: (action: SelectionAction) => void;
}

export function SelectionBar({ selectedCount, onAction }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  if (selectedCount === 0) {
    return (
      <Row justify="center" style={styles.bar}>
        <Text variant="secondaryStrong">Tap the tasks you want to change</Text>
      </Row>
    );
  }
  return (
    <Row gap="none" style={styles.bar}>
      {ACTIONS.map(({ action, label, icon, color }) => (
        <Touchable key={action} label={label} onPress={() => onAction(action)} style={styles.button}>
          <Icon name={icon} color={color} />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignSelf: 'stretch',
    minHeight: 58,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  button: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
}));
