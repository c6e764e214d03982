import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFields } from '../../../components/forms/field-appearance';
import { OptionRow, QueryContent, Sheet, Skeleton, Text } from '../../../components/ui';
import { useListTemplatesQuery } from '../../../store/templates-api';

interface TemplateSheetProps {
  value: string | null;
  onChange: (templateId: string | null) => void;
  onClose: () => void;
}

export function TemplateSheet({ value, onChange, onClose }: TemplateSheetProps): ReactNode {
  const query = useListTemplatesQuery();

  function selectTemplate(templateId: string | null): void {
    onChange(templateId);
    onClose();
  }

  return (
    <Sheet title="Form" subtitle="The employee fills it in on site" onClose={onClose}>
      <QueryContent query={query} errorTitle="Couldn't load the forms" skeleton={<Skeleton height={120} />}>
        {(templates) => (
          <View role="radiogroup" aria-label="Forms">
            <OptionRow title="No form" isSelected={value === null} onPress={() => selectTemplate(null)} />
            {templates.map(({ id, name, fields }) => (
              <OptionRow
                key={id}
                title={name}
                subtitle={describeFields(fields)}
                isSelected={id === value}
                onPress={() => selectTemplate(id)}
              />
            ))}
          </View>
        )}
      </QueryContent>
      {query.data?.length === 0 && <Text variant="secondary">An admin can build forms in Templates.</Text>}
    </Sheet>
  );
}
