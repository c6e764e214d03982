import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme/theme';
import { radii, sizes, spacing } from './theme/tokens';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="secondary" color="error">
        {message}
      </Text>
    </Row>
  );
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="secondaryStrong" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
      <ErrorText message={error} />
    </Column>
  );
}

/** The box that every input control is drawn in. */
export const useInputBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
