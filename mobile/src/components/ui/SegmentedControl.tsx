import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FilterChip } from './FilterChip';
import type { IconName } from './Icon';
import { Row } from './Layout';
import { spacing, type ColorName } from './theme/tokens';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  color?: ColorName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <FilterChip
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            label={segment.label}
            icon={isSelected ? segment.icon : undefined}
            selectedColor={segment.color}
            isSelected={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
