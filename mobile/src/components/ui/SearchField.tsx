import { MAX_NAME_LENGTH } from '@waypost/domain/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { spacing } from './theme/tokens';

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon="close-circle"
              label="Clear text"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
