import type { TemplateContent } from '@waypost/domain/form-template';
import { MAX_NAME_LENGTH } from '@waypost/domain/limits';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { describeFields } from '../../../components/forms/field-appearance';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import {
  Banner,
  Button,
  ControlledTextField,
  ErrorText,
  Row,
  Screen,
  ScrollContent,
  useOverlay,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardConfirmation } from '../../../hooks/use-discard-confirmation';
import type { ScreenProps } from '../../../navigation/routes';
import { useListTemplatesQuery } from '../../../store/templates-api';
import { FieldList } from './FieldList';
import { resolveTemplateInputs } from './template-inputs';
import { TemplatePreviewSheet } from './TemplatePreviewSheet';
import { useTemplateSaving } from './use-template-saving';

function buildInitialContent(source: TemplateContent | undefined, isDuplicate: boolean): TemplateContent {
  if (!source) return { name: '', fields: [] };
  return {
    name: isDuplicate ? `${source.name} (copy)`.slice(0, MAX_NAME_LENGTH) : source.name,
    fields: source.fields,
  };
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactNode {
  const { templateId, isDuplicate = false } = route.params ?? {};
  // The Templates tab, which opens this screen, has loaded the list.
  const source = useListTemplatesQuery().data?.find(({ id }) => id === templateId);
  // Read once, so that a refetch does not hide another admin's save.
  const [editedTemplate] = useState(isDuplicate ? undefined : source);
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: buildInitialContent(source, isDuplicate),
    resolver: resolveTemplateInputs,
  });
  const { field: fields, fieldState } = useController({ control, name: 'fields' });
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const { showToast } = useOverlay();
  const { leaveScreen } = useDiscardConfirmation(formState.isDirty);
  const saveTemplate = useTemplateSaving(editedTemplate);
  const submission = useAsyncAction(
    handleSubmit(async (content) => {
      if (!(await saveTemplate(content))) return;
      showToast('Template saved');
      leaveScreen();
    }),
  );

  const hasFields = fields.value.length > 0;
  return (
    <Screen>
      <StackHeader
        title={editedTemplate ? 'Edit template' : 'New template'}
        subtitle={hasFields ? describeFields(fields.value) : 'No fields yet'}
      />
      <ScrollContent
        footer={
          <>
            <ErrorText message={submission.errorMessage && `Not saved. ${submission.errorMessage}`} />
            <Row>
              {hasFields && (
                <Button
                  variant="secondary"
                  icon="eye-outline"
                  label="Preview"
                  onPress={() => setIsPreviewOpen(true)}
                />
              )}
              <Button flex label="Save" isLoading={submission.isRunning} onPress={submission.run} />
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
        {editedTemplate && (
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
