import { StackActions } from '@react-navigation/native';
import { isClosedStatus } from '@waypost/domain/task-status';
import { useState, type ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { ActionSheet, Button, ErrorText, useOverlay, type SheetAction } from '../../../components/ui';
import { formatList } from '../../../format/text';
import { pickChangedValues } from '../../../forms/changed-values';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardConfirmation } from '../../../hooks/use-discard-confirmation';
import { useFormatter } from '../../../hooks/use-formatter';
import { ConcurrentChanges } from './ConcurrentChanges';
import { getEditedDetail, type EditorTarget } from './editor-target';
import { getWindowDate, type TaskInputs } from './task-inputs';
import { useTaskSaving, type EditScope } from './use-task-saving';

/** The inputs that can be invalid. They may be scrolled out of view, so the footer names them. */
const INPUT_NOUNS: [keyof TaskInputs, string][] = [
  ['title', 'title'],
  ['location', 'address'],
  ['assigneeId', 'assignee'],
  ['comments', 'comments'],
  ['templateId', 'form'],
  ['repeat', 'end date'],
  ['serviceDurationMinutes', 'time on site'],
  ['checkInRadiusM', 'check-in radius'],
];

const SCOPE_ACTIONS: Record<EditScope, Omit<SheetAction, 'onPress'>> = {
  visit: { title: 'This visit only', icon: 'today' },
  following: {
    title: 'This and all following visits',
    subtitle: 'Earlier and finished visits stay as they are',
    icon: 'repeat',
  },
};

function isTaskClosed(target: EditorTarget): boolean {
  const detail = getEditedDetail(target);
  return detail !== null && isClosedStatus(detail.task.status);
}

/** A new schedule concerns the series, and a new date only the one visit. */
function listEditScopes(baseInputs: TaskInputs, inputs: TaskInputs, timezone: string): EditScope[] {
  const changedInputs = pickChangedValues(baseInputs, inputs);
  if (changedInputs.repeat) return ['following'];
  const hasNewDate = getWindowDate(inputs, timezone) !== getWindowDate(baseInputs, timezone);
  return hasNewDate || Object.keys(changedInputs).length === 0 ? ['visit'] : ['visit', 'following'];
}

interface SaveFooterProps {
  form: UseFormReturn<TaskInputs>;
  baseInputs: TaskInputs;
  target: EditorTarget;
}

export function SaveFooter({ form, baseInputs, target }: SaveFooterProps): ReactNode {
  const { timezone } = useFormatter();
  const { showToast } = useOverlay();
  const { errors, isDirty } = useFormState({ control: form.control });
  const { leaveScreen, leaveWithAction } = useDiscardConfirmation(isDirty);
  const saveInputs = useTaskSaving(target, baseInputs);
  const [offeredScopes, setOfferedScopes] = useState<EditScope[] | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isOpenVisit = target.mode === 'edit' && target.series !== undefined && !isTaskClosed(target);

  async function saveValidInputs(inputs: TaskInputs, selectedScope: EditScope | undefined): Promise<void> {
    const scopes = isOpenVisit && !selectedScope ? listEditScopes(baseInputs, inputs, timezone) : [];
    if (scopes.includes('following')) {
      setOfferedScopes(scopes);
      return;
    }

    const successMessage = await saveInputs(inputs, selectedScope ?? 'visit');
    if (successMessage === null) return;
    setIsSaved(true);
    showToast(successMessage);
    // Going back from a duplicate would show its source, which is easily mistaken for the new task.
    if (target.mode === 'duplicate')
      leaveWithAction(StackActions.popTo('DispatcherTabs', { screen: 'Board' }));
    else leaveScreen();
  }
  const saving = useAsyncAction((scope?: EditScope) =>
    form.handleSubmit((inputs) => saveValidInputs(inputs, scope))(),
  );

  const isBusy = saving.isRunning || isSaved;
  const invalidNouns = INPUT_NOUNS.filter(([name]) => errors[name]).map(([, noun]) => noun);
  return (
    <>
      <ConcurrentChanges target={target} isHidden={isBusy} />
      {invalidNouns.length > 0 && <ErrorText message={`Check the ${formatList(invalidNouns)}.`} />}
      <ErrorText message={saving.errorMessage && `Not saved. ${saving.errorMessage}`} />
      <Button
        label={isTaskClosed(target) ? 'Save as a new task' : 'Save'}
        isLoading={isBusy}
        onPress={saving.run}
      />
      {offeredScopes && (
        <ActionSheet
          title="Save the changes to…"
          subtitle={
            offeredScopes.includes('visit')
              ? undefined
              : "Visits that don't fit the new schedule are cancelled."
          }
          actions={offeredScopes.map((scope) => ({
            ...SCOPE_ACTIONS[scope],
            onPress: () => saving.run(scope),
          }))}
          onClose={() => setOfferedScopes(null)}
        />
      )}
    </>
  );
}
