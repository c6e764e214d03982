import { convertLocalTime, getLocalDate, getLocalTimeOfDay } from '@waypost/domain/time';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../services/services-context';
import { SelectField, type FieldProps } from '../ui';

/** Dates and times of day are wall-clock values. Picking them in UTC avoids daylight-saving gaps. */
const PICKER_TIMEZONE = 'UTC';

interface WallClockPickerProps {
  title: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD for `date`, and HH:mm for `time`. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The platform's picker, open while mounted. */
function WallClockPicker({ title, mode, value, onChange, onClose }: WallClockPickerProps): ReactNode {
  const { DateTimePicker } = useServices();
  const isDate = mode === 'date';
  const instant = convertLocalTime(isDate ? value : '2000-01-01', isDate ? '12:00' : value, PICKER_TIMEZONE);
  const readValue = isDate ? getLocalDate : getLocalTimeOfDay;
  return (
    <DateTimePicker
      title={title}
      mode={mode}
      value={new Date(instant)}
      timezone={PICKER_TIMEZONE}
      onDismiss={onClose}
      onConfirm={(selectedInstant) => {
        onClose();
        onChange(readValue(selectedInstant, PICKER_TIMEZONE));
      }}
    />
  );
}

type DateTimeFieldProps = FieldProps & Pick<WallClockPickerProps, 'mode' | 'value' | 'onChange'>;

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : undefined}
        hasChevron={false}
        valueText={
          mode === 'date' ? formatter.formatRelativeDate(value, now) : formatter.formatTimeOfDay(value)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WallClockPicker
          title={fieldProps.label}
          mode={mode}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
