import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import type { ReactNode } from 'react';
import { TextField } from '../ui';

export function ReasonField(props: { value: string; onChangeText: (text: string) => void }): ReactNode {
  return <TextField label="Reason (optional)" multiline maxLength={MAX_TEXT_LENGTH} {...props} />;
}
