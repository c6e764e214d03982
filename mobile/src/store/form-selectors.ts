import { createSelector } from '@reduxjs/toolkit';
import { findLatestResponse, listMissingFields, type FormValues } from '@waypost/domain/form-response';
import { selectUser } from './account-slice';
import { selectFormDraft, type FormKey } from './drafts-slice';
import { selectEmployeeTask, selectTaskEntry, selectTaskTemplate } from './employee-tasks/task-selectors';
import type { RootState } from './root-reducer';

const NO_VALUES: FormValues = {};

/** The values of the user's latest response, which may still be in the queue. */
export function selectSentFormValues(state: RootState, { taskId, templateVersionId }: FormKey): FormValues {
  const responses = selectTaskEntry(state, taskId)?.formResponses ?? [];
  return findLatestResponse(responses, selectUser(state).id, templateVersionId)?.values ?? NO_VALUES;
}

/** What the task's form shows: the draft, or else the latest response. */
export function selectFormValues(state: RootState, taskId: string): FormValues {
  const templateVersionId = selectEmployeeTask(state, taskId)?.templateVersionId;
  if (!templateVersionId) return NO_VALUES;
  const key = { taskId, templateVersionId };
  return selectFormDraft(state, key)?.values ?? selectSentFormValues(state, key);
}

export const selectMissingFields = createSelector(
  [selectTaskTemplate, selectFormValues],
  (template, values) => listMissingFields(template?.fields ?? [], values),
);

/** Whether the user answered a form that a dispatcher has since replaced on this task. */
export function selectHasReplacedForm(state: RootState, taskId: string): boolean {
  const entry = selectTaskEntry(state, taskId);
  if (!entry) return false;
  return entry.formResponses.some(
    ({ userId, templateVersionId }) =>
      userId === selectUser(state).id && templateVersionId !== entry.task.templateVersionId,
  );
}
