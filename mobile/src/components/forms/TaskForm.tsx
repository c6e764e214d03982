import { useNavigation } from '@react-navigation/native';
import type { FormTemplate } from '@waypost/domain/form-template';
import { useEffect, type ReactNode } from 'react';
import { formatCount } from '../../format/text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { selectIsPickingMedia } from '../../store/drafts-slice';
import { selectHasReplacedForm } from '../../store/form-selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sendFormDrafts } from '../../store/send-drafts';
import { Banner, Button, Row, ScrollContent, Text } from '../ui';
import { FormFields } from './FormFields';
import { useDraftForm } from './use-draft-form';
import { useScrollToField } from './use-scroll-to-field';

interface TaskFormProps {
  taskId: string;
  template: FormTemplate;
  /** Marks the missing fields at once, instead of after Done. */
  showsMissingFields: boolean;
}

export function TaskForm({ taskId, template, showsMissingFields }: TaskFormProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasReplacedForm = useAppSelector((state) => selectHasReplacedForm(state, taskId));
  const isPickingMedia = useAppSelector(selectIsPickingMedia);
  const { form, media, pickMedia } = useDraftForm(taskId, template);
  const { errors, submitCount } = form.formState;
  const invalidIndexes = [...template.fields.keys()].filter((index) => errors.inputs?.[index]);
  const { scrollViewRef, recordFieldOffset } = useScrollToField(invalidIndexes[0], submitCount);

  useEffect(() => {
    // A submission, unlike trigger(), makes each field validate again as it changes.
    if (showsMissingFields) void form.handleSubmit(() => undefined)();
  }, [form, showsMissingFields]);

  const sendForm = useAsyncAction(async () => {
    await dispatch(sendFormDrafts(taskId));
    navigation.goBack();
  });

  const isInvalid = invalidIndexes.length > 0;
  const footer = (
    <>
      {sendForm.errorMessage && (
        <Banner
          severity="error"
          title="Not saved"
          message="Free up some space on your phone and try again."
        />
      )}
      <Text variant="secondary" color={isInvalid ? 'error' : undefined} align="center">
        {isInvalid
          ? `${formatCount(invalidIndexes.length, 'field needs', 'fields need')} your attention`
          : 'Saved on this phone as you type'}
      </Text>
      <Row>
        {isInvalid && (
          <Button
            flex
            variant="secondary"
            label="Finish later"
            isDisabled={isPickingMedia}
            onPress={sendForm.run}
          />
        )}
        <Button
          flex
          label="Done"
          isLoading={sendForm.isRunning || isPickingMedia}
          onPress={() => void form.handleSubmit(sendForm.run)()}
        />
      </Row>
    </>
  );

  return (
    <ScrollContent ref={scrollViewRef} footer={footer}>
      {hasReplacedForm && (
        <Banner
          severity="info"
          title="The dispatcher changed this form"
          message="Your earlier answers are kept in the task's history."
        />
      )}
      <FormFields
        fields={template.fields}
        form={form}
        media={media}
        pickMedia={pickMedia}
        onFieldLayout={recordFieldOffset}
      />
    </ScrollContent>
  );
}
