import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useInputBoxStyles } from './Field';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme/theme';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange: (digits: string) => void;
  isInvalid: boolean;
}

/** One transparent input lies over the boxes, so that paste and autofill work as in any text field. */
export function CodeInput({ label, length, value, onChange, isInvalid }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(value.length, length - 1) : -1;

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Digits typed or pasted after a complete code start a new one.
    const startIndex = value.length === length && digits.length > length ? length : 0;
    onChange(digits.slice(startIndex, startIndex + length));
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              boxStyles.box,
              styles.digit,
              index === focusedIndex && boxStyles.focused,
              isInvalid && boxStyles.invalid,
            ]}
          >
            <Text variant="screenTitle" maxFontSizeMultiplier={1.2}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  digit: { flex: 1, justifyContent: 'center', paddingHorizontal: 0, backgroundColor: colors.raisedSurface },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
