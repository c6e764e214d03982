import type { ReactNode } from 'react';
import { IntegerField, type IntegerFieldProps } from './IntegerField';

export function RadiusField(props: Pick<IntegerFieldProps, 'value' | 'error' | 'onChange'>): ReactNode {
  return (
    <IntegerField
      {...props}
      label="Check-in radius"
      unit="m"
      hint="A check-in from further away waits for your review."
    />
  );
}
