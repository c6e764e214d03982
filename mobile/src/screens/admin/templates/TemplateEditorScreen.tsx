import type { TemplateContent } from '@waypost/domain/form-template';
import { MAX_NAME_LENGTH } from '@waypost/domain/limits';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import {
  Banner,
  Button,
  ControlledTextField,
  Row,
  Screen,
  ScrollContent,
  useOverlay,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useClientId } from '../../../hooks/use-client-id';
import { useDiscardConfirmation } from '../../../hooks/use-discard-confirmation';
import type { ScreenProps } from '../../../navigation/routes';
import { useListTemplatesQuery, useSaveTemplateMutation } from '../../../store/templates-api';
import { describeFields } from './field-appearance';
import { FieldList } from './FieldList';
import { resolveTemplateInputs } from './template-inputs';
import { TemplatePreviewSheet } from './TemplatePreviewSheet';

function buildInitialContent(source: TemplateContent | undefined, isDuplicate: boolean): TemplateContent {
  if (!source) return { name: '', fields: [] };
  return {
    name: isDuplicate ? `${source.name} (copy)`.slice(0, MAX_NAME_LENGTH) : source.name,
    fields: source.fields,
  };
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactNode {
  const { templateId: sourceId, isDuplicate = false } = route.params ?? {};
  const templateId = isDuplicate ? undefined : sourceId;
  // The Templates tab, which opens this screen, has loaded the list.
  const source = useListTemplatesQuery().data?.find(({ id }) => id === sourceId);
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: buildInitialContent(source, isDuplicate),
    resolver: resolveTemplateInputs,
  });
  const { field: fields, fieldState } = useController({ control, name: 'fields' });
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const { showToast } = useOverlay();
  const { leaveScreen } = useDiscardConfirmation(formState.isDirty);
  const addClientId = useClientId();
  const [sendTemplate] = useSaveTemplateMutation();
  const saveTemplate = useAsyncAction(
    handleSubmit(async (content) => {
      await sendTemplate(addClientId({ ...content, templateId })).unwrap();
      showToast('Template saved');
      leaveScreen();
    }),
  );

  const hasFields = fields.value.length > 0;
  return (
    <Screen>
      <StackHeader
        title={templateId ? 'Edit template' : 'New template'}
        subtitle={hasFields ? describeFields(fields.value) : 'No fields yet'}
      />
      <ScrollContent
        footer={
          <>
            {saveTemplate.errorMessage && (
              <Banner severity="error" title="Not saved" message={saveTemplate.errorMessage} />
            )}
            <Row>
              {hasFields && (
                <Button
                  variant="secondary"
                  icon="eye-outline"
                  label="Preview"
                  onPress={() => setIsPreviewOpen(true)}
                />
              )}
              <Button flex label="Save" isLoading={saveTemplate.isRunning} onPress={saveTemplate.run} />
            </Row>
          </>
        }
      >
        <ControlledTextField
          control={control}
          name="name"
          label="Name"
          placeholder="What is this form for?"
          maxLength={MAX_NAME_LENGTH}
        />
        <FieldList fields={fields.value} error={fieldState.error?.message} onChange={fields.onChange} />
        {templateId && (
          <Banner
            severity="info"
            message="Changes apply to new tasks. Existing tasks keep the form they were given."
          />
        )}
      </ScrollContent>
      {isPreviewOpen && (
        <TemplatePreviewSheet template={getValues()} onClose={() => setIsPreviewOpen(false)} />
      )}
    </Screen>
  );
}
