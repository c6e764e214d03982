import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ServicesContext } from '../services-context';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

jest.mock('../../components/ui', () => {
  const { Text, View } = jest.requireActual('react-native');
  return {
    useTheme: () => ({ scheme: 'dark', colors: {} }),
    Column: View,
    Button: ({ label, onPress }) => <Text onPress={onPress}>{label}</Text>,
    Sheet: ({ children, footer, onClose }) => (
      <View testID="sheet" onClose={onClose}>
        {children}
        {footer}
      </View>
    ),
  };
});

const INITIAL_VALUE = new Date('2027-01-08T14:00:00Z');
const SELECTED_VALUE = new Date('2027-01-08T16:30:00Z');
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props = {}) {
  return (
    <ServicesContext value={{ locale: { uses24HourClock: true } }}>
      <NativeDateTimePicker
        title="From"
        mode="time"
        value={INITIAL_VALUE}
        timezone="Asia/Kolkata"
        onConfirm={onConfirm}
        onDismiss={onDismiss}
        {...props}
      />
    </ServicesContext>
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(buildPicker());
});

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test("opens the dialog in the given timezone and the device's clock format", () => {
    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: INITIAL_VALUE,
      timeZoneName: 'Asia/Kolkata',
      is24Hour: true,
    });
  });

  test('does not reopen the dialog when a callback changes', async () => {
    await screen.rerender(buildPicker({ onConfirm: jest.fn() }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms the value chosen in the dialog', () => {
    getDialogOptions().onValueChange({}, SELECTED_VALUE);
    expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  test('reports a dismissed dialog', () => {
    getDialogOptions().onDismiss();
    expect(onDismiss).toHaveBeenCalled();
  });

  test('closes the dialog on unmount', async () => {
    await screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
} else {
  const changePickerValue = () => fireEvent(screen.getByTestId('picker'), 'valueChange', {}, SELECTED_VALUE);

  test("shows the picker in the given timezone and the app's theme", () => {
    expect(screen.getByTestId('picker').props).toMatchObject({
      value: INITIAL_VALUE,
      timeZoneName: 'Asia/Kolkata',
      themeVariant: 'dark',
    });
  });

  test('confirms the chosen value once, on Done', async () => {
    await changePickerValue();
    await fireEvent.press(screen.getByText('Done'));
    expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  test('discards the chosen value when the sheet is closed', async () => {
    await changePickerValue();
    await fireEvent(screen.getByTestId('sheet'), 'close');
    expect(onDismiss).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
