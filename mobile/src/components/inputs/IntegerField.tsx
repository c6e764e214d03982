import type { ReactNode } from 'react';
import { Text, TextField, type FieldProps } from '../ui';

const MAX_DIGIT_COUNT = 5;

export interface IntegerFieldProps extends FieldProps {
  unit: string;
  /** Null while the field is empty. */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function IntegerField({ unit, value, onChange, ...fieldProps }: IntegerFieldProps): ReactNode {
  function changeText(text: string): void {
    if (/^\d*$/.test(text)) onChange(text === '' ? null : Number(text));
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      selectTextOnFocus
      maxLength={MAX_DIGIT_COUNT}
      value={String(value ?? '')}
      onChangeText={changeText}
      trailing={<Text color="secondaryText">{unit}</Text>}
    />
  );
}
