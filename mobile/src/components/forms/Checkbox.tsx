import type { ReactNode } from 'react';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import {
  createThemedStyles,
  Field,
  gradients,
  Icon,
  spacing,
  Text,
  useInputBoxStyles,
  type FieldProps,
} from '../ui';

const MARK_RADIUS = 7;

interface CheckboxProps extends FieldProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, error, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  return (
    <Field label={label} isLabelHidden error={error}>
      <BouncyCheckbox
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        useBuiltInState={false}
        isChecked={isChecked}
        onPress={() => onChange(!isChecked)}
        size={24}
        fillColor={gradients.primary[0]}
        iconComponent={isChecked ? <Icon name="checkmark" size={18} color="onPrimary" /> : null}
        textComponent={<Text>{label}</Text>}
        style={[boxStyles.box, styles.box, Boolean(error) && boxStyles.invalid]}
        iconStyle={styles.mark}
        innerIconStyle={[styles.mark, !isChecked && styles.uncheckedMark]}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { gap: spacing.md, paddingVertical: spacing.md },
  mark: { borderRadius: MARK_RADIUS },
  uncheckedMark: { borderWidth: 2, borderColor: colors.secondaryText },
}));
