import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, IconTile, ListCard, OptionRow, ScrollContent, Text } from '../../../components/ui';

interface FileQuestionProps<Value> {
  icon: ComponentProps<typeof IconTile>['name'];
  title: string;
  message: string;
  /** The label of the button until an option is selected. */
  promptLabel: string;
  options: { value: Value; title: string; subtitle: string }[];
  onAnswer: (value: Value) => void;
}

/** No option is selected at first, so that a guess cannot be accepted unread. */
export function FileQuestion<Value extends string>({
  icon,
  title,
  message,
  promptLabel,
  options,
  onAnswer,
}: FileQuestionProps<Value>): ReactNode {
  const [selectedValue, setSelectedValue] = useState<Value>();
  return (
    <ScrollContent
      footer={
        <Button
          label={selectedValue ? 'Continue' : promptLabel}
          isDisabled={!selectedValue}
          onPress={() => {
            if (selectedValue) onAnswer(selectedValue);
          }}
        />
      }
    >
      <Column align="center" justify="center" style={styles.question}>
        <IconTile isRound name={icon} size={72} />
        <Text role="heading" variant="detailTitle" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      <ListCard>
        {options.map(({ value, ...labels }) => (
          <OptionRow
            key={value}
            {...labels}
            isSelected={value === selectedValue}
            onPress={() => setSelectedValue(value)}
          />
        ))}
      </ListCard>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1 } });
