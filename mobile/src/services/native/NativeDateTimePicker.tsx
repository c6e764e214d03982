import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Column, Sheet, useTheme } from '../../components/ui';
import type { DateTimePickerProps } from '../date-time-picker';
import { useServices } from '../services-context';

/** Uses the imperative API, because the component reopens its dialog whenever a callback changes. */
function AndroidPicker({ mode, value, timezone, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
  const { locale } = useServices();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timezone,
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({ title, mode, value, timezone, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}
    >
      <Column align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          timeZoneName={timezone}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        />
      </Column>
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
