import { convertLocalTime, getLocalDate, getLocalTimeOfDay } from '@waypost/domain/time';
import { Button, fonts, radii, Sheet, spacing, useTheme } from '@waypost/mobile/components/ui';
import type { DateTimePickerProps } from '@waypost/mobile/services/date-time-picker';
import { useState, type ReactNode } from 'react';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  timezone,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [parts, setParts] = useState({
    date: getLocalDate(value, timezone),
    time: getLocalTimeOfDay(value, timezone),
  });
  const confirmValue = (): void => onConfirm(new Date(convertLocalTime(parts.date, parts.time, timezone)));
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" isDisabled={parts[mode] === ''} onPress={confirmValue} />}
    >
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          padding: spacing.lg,
          border: 'none',
          borderRadius: radii.input,
          background: colors.raisedSurface,
          color: colors.text,
          colorScheme: scheme,
          font: `20px ${fonts.semibold}`,
        }}
      />
    </Sheet>
  );
}
