import type { FormTemplate } from '@waypost/domain/form-template';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { convertToInputs, convertToValues } from '../../forms/form-inputs';
import { pickDraftMedia } from '../../media/pick-media';
import { useSession } from '../../session/session-context';
import { formDraftChanged, selectFormDraft, type FormDraft } from '../../store/drafts-slice';
import { selectTaskEntry } from '../../store/employee-tasks/task-selectors';
import { selectFormValues } from '../../store/form-selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { FormBinding } from './FormFields';

/** A form that starts from the task's current values, and writes each change to its draft. */
export function useDraftForm(
  taskId: string,
  { versionId: templateVersionId, fields }: FormTemplate,
): FormBinding {
  const { store, services } = useSession();
  const { decimalSeparator } = services.locale;
  const dispatch = useAppDispatch();
  const taskMedia = useAppSelector((state) => selectTaskEntry(state, taskId)?.media) ?? [];
  const draftMedia =
    useAppSelector((state) => selectFormDraft(state, { taskId, templateVersionId })?.media) ?? [];
  // Read without a subscription, so that a keystroke renders only its own field.
  const form = useForm({
    defaultValues: convertToInputs(fields, selectFormValues(store.getState(), taskId), decimalSeparator),
  });

  function buildDraft(): FormDraft {
    const values = convertToValues(fields, form.getValues(), decimalSeparator);
    return { taskId, templateVersionId, values, media: taskMedia.filter((media) => !media.uploaded) };
  }

  const saveDraft = useEffectEvent(() => dispatch(formDraftChanged(buildDraft())));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type }) {
          if (type === 'change') saveDraft();
        },
      }),
    [form],
  );

  return {
    form,
    media: [...draftMedia, ...taskMedia],
    pickMedia: (field, source, maxCount) =>
      dispatch(
        pickDraftMedia({ type: 'form', fieldKey: field.key, initialDraft: buildDraft() }, source, maxCount),
      ),
  };
}
