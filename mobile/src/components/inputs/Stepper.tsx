import type { ReactNode } from 'react';
import { IconButton, ListRow, Row } from '../ui';

interface StepperProps {
  /** States the current value: "Every 2 weeks". */
  title: string;
  subtitle?: string;
  /** Names the value for screen readers. */
  label: string;
  /** From 1 to `max`. */
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, max, onChange, ...rowProps }: StepperProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Row>
          <IconButton
            icon="remove"
            label={`Decrease ${label}`}
            isDisabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <IconButton
            icon="add"
            label={`Increase ${label}`}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      }
    />
  );
}
