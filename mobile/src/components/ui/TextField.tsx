import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Field, useInputBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { createThemedStyles, useTheme } from './theme/theme';
import { fonts, MAX_FONT_SCALE, sizes } from './theme/tokens';

export type TextFieldProps = FieldProps &
  Omit<ComponentProps<typeof TextInput>, 'style'> & {
    icon?: IconName;
    /** Shown inside the box, after the text. */
    trailing?: ReactNode;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, maxHeight: 200, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
