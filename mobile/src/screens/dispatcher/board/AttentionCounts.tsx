import type { AttentionReason, TaskCounts } from '@waypost/domain/task-list';
import type { ReactNode } from 'react';
import {
  addOpacity,
  Column,
  createThemedStyles,
  Icon,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { ATTENTION_LABELS } from './filters/board-filters';

const PERMANENT_REASONS: AttentionReason[] = ['to_review', 'late', 'declined', 'unassigned'];
/** Shown only while their count is above 0, to leave room for the table. */
const ALERT_REASONS: AttentionReason[] = ['failed_visit', 'conflicting_work'];

interface AttentionCountsProps {
  /** Undefined until loaded. */
  counts: TaskCounts['attentionCounts'] | undefined;
  selectedReason: AttentionReason | undefined;
  onSelect: (reason: AttentionReason) => void;
}

export function AttentionCounts({ counts, selectedReason, onSelect }: AttentionCountsProps): ReactNode {
  const styles = useStyles();
  const alerts = ALERT_REASONS.flatMap((reason) =>
    counts?.[reason]
      ? [{ reason, label: formatCount(counts[reason], ATTENTION_LABELS[reason].toLowerCase()) }]
      : [],
  );

  return (
    <Column gap="sm">
      <Row>
        {PERMANENT_REASONS.map((reason) => (
          <Touchable
            key={reason}
            label={`${ATTENTION_LABELS[reason]}: ${counts?.[reason] ?? 'unknown'}`}
            onPress={() => onSelect(reason)}
            style={[styles.tile, reason === selectedReason && styles.selected]}
          >
            <Text variant="detailTitle" color="onHeader" maxFontSizeMultiplier={1.3}>
              {counts?.[reason] ?? '–'}
            </Text>
            <Text variant="caption" color="onHeaderSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {ATTENTION_LABELS[reason]}
            </Text>
          </Touchable>
        ))}
      </Row>
      {alerts.length > 0 && (
        <Row>
          {alerts.map(({ reason, label }) => (
            <Touchable
              key={reason}
              label={label}
              onPress={() => onSelect(reason)}
              style={[styles.tile, styles.alert, reason === selectedReason && styles.selected]}
            >
              <Icon name="alert-circle" size={16} color="onHeaderSecondary" />
              <Text variant="secondaryStrong" color="onHeader" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: addOpacity(colors.onPrimary, 0.45),
  },
  alert: { flexDirection: 'row', gap: 6 },
  selected: { borderColor: colors.onHeaderSecondary },
}));
