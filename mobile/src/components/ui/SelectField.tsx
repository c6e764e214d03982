import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useInputBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  hasChevron?: boolean;
  onPress: () => void;
}

/** An input box that shows a chosen value and opens its picker. */
export function SelectField({
  valueText,
  placeholder = 'Choose',
  icon,
  hasChevron = true,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const boxStyles = useInputBoxStyles();
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[boxStyles.box, Boolean(fieldProps.error) && boxStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Column flex style={styles.value}>
          <Text color={valueText ? 'text' : 'secondaryText'} numberOfLines={2}>
            {text}
          </Text>
        </Column>
        {hasChevron && <Icon name="chevron-down" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { paddingVertical: spacing.sm } });
