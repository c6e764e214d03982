import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  Field,
  Icon,
  sizes,
  spacing,
  typography,
  useInputBoxStyles,
  useTheme,
  type FieldProps,
} from '../ui';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const NO_ANSWER_ITEM = { label: 'No answer', value: '' };

interface DropdownProps extends FieldProps {
  options: string[];
  /** Empty when nothing is chosen. */
  value: string;
  isClearable: boolean;
  onChange: (value: string) => void;
}

function ChevronIcon(): ReactNode {
  return <Icon name="chevron-down" />;
}

function TickIcon(): ReactNode {
  return <Icon name="checkmark-circle" size={24} color="accent" />;
}

function CloseIcon(): ReactNode {
  return (
    <View role="button" aria-label="Close" style={useStyles().closeButton}>
      <Icon name="close" size={24} />
    </View>
  );
}

export function Dropdown({ options, value, isClearable, onChange, ...fieldProps }: DropdownProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const canClear = isClearable && value !== '';
  const items = useMemo(
    () => [
      ...(canClear ? [NO_ANSWER_ITEM] : []),
      ...options.map((option) => ({ label: option, value: option })),
    ],
    [canClear, options],
  );

  return (
    <Field {...fieldProps}>
      <DropDownPicker<string>
        // The picker memoises its open list, styles included.
        key={scheme}
        // The default inline list would conflict with the form's ScrollView.
        listMode="MODAL"
        dropDownDirection="BOTTOM"
        modalAnimationType="slide"
        modalTitle={fieldProps.label}
        modalProps={{ 'aria-label': fieldProps.label }}
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={() => Keyboard.dismiss()}
        items={items}
        value={value || null}
        setValue={(getNextValue: (currentValue: string) => string) => onChange(getNextValue(value))}
        placeholder="Choose"
        searchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors.secondaryText}
        searchTextInputProps={{ 'aria-label': 'Search options' }}
        translation={{ NOTHING_TO_SHOW: 'No option matches' }}
        props={{ accessibilityRole: 'button', 'aria-label': `${fieldProps.label}: ${value || 'Choose'}` }}
        itemProps={{ accessibilityRole: 'button' }}
        flatListProps={{ keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' }}
        ArrowDownIconComponent={ChevronIcon}
        ArrowUpIconComponent={ChevronIcon}
        TickIconComponent={TickIcon}
        CloseIconComponent={CloseIcon}
        style={[boxStyles.box, Boolean(fieldProps.error) && boxStyles.invalid]}
        labelStyle={styles.text}
        listItemLabelStyle={styles.text}
        placeholderStyle={[styles.text, styles.secondaryText]}
        listMessageTextStyle={[styles.text, styles.secondaryText]}
        modalContentContainerStyle={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        modalTitleStyle={styles.modalTitle}
        searchContainerStyle={styles.modalHeader}
        searchTextInputStyle={[boxStyles.box, styles.text]}
        listItemContainerStyle={[boxStyles.box, styles.item]}
        selectedItemContainerStyle={boxStyles.focused}
        selectedItemLabelStyle={styles.selectedText}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { ...typography.body, fontSize: 16, color: colors.text },
  secondaryText: { color: colors.secondaryText },
  selectedText: { ...typography.cardTitle, color: colors.accent },
  modal: { flex: 1, backgroundColor: colors.background },
  modalHeader: { marginLeft: 6, borderBottomWidth: 0 },
  modalTitle: { ...typography.detailTitle, color: colors.text },
  closeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  item: {
    height: 'auto',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
