import { isAssignable } from '@waypost/domain/user';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { pickChangedValues } from '../../../forms/changed-values';
import { createResolver, type InputErrors } from '../../../forms/resolvers';
import { useFormatter } from '../../../hooks/use-formatter';
import { useSession } from '../../../session/session-context';
import { useListTemplatesQuery } from '../../../store/templates-api';
import { useListUsersQuery } from '../../../store/users-api';
import { buildBaseInputs, type EditorTarget } from './editor-target';
import { findRepeatError, findTaskInputErrors, getWindowDate, type TaskInputs } from './task-inputs';

/** Checks what the server checks only when it is newly given, such as an assignee who has since left. */
function useReferenceCheck(): (newInputs: Partial<TaskInputs>) => InputErrors<TaskInputs> {
  const { data: users } = useListUsersQuery();
  const { data: templates } = useListTemplatesQuery();
  return ({ assigneeId, templateId }) => ({
    assigneeId:
      users?.some((user) => user.id === assigneeId && !isAssignable(user)) &&
      'This person can no longer take tasks. Choose someone else.',
    templateId:
      Boolean(templateId) &&
      templates?.every(({ id }) => id !== templateId) &&
      'This form has been archived. Choose another, or none.',
  });
}

interface TaskForm {
  form: UseFormReturn<TaskInputs>;
  baseInputs: TaskInputs;
}

/** When `target` changes on the server, untouched inputs follow it and typed ones stay. */
export function useTaskForm(target: EditorTarget): TaskForm {
  const { clock } = useSession();
  const { timezone } = useFormatter();
  const [openedAt] = useState(() => clock.getNow());
  const baseInputs = buildBaseInputs(target, openedAt, timezone);
  const findReferenceErrors = useReferenceCheck();

  function findErrors(inputs: TaskInputs): InputErrors<TaskInputs> {
    const isNewTask = target.mode === 'create' || target.mode === 'duplicate';
    const newInputs = isNewTask ? inputs : pickChangedValues(baseInputs, inputs);
    return {
      ...findTaskInputErrors(inputs),
      ...findReferenceErrors(newInputs),
      repeat: findRepeatError(newInputs.repeat ?? null, getWindowDate(inputs, timezone)),
    };
  }
  const form = useForm({ defaultValues: baseInputs, resolver: createResolver(findErrors) });

  const previousBaseRef = useRef(baseInputs);
  const rebaseInputs = useEffectEvent(() => {
    if (previousBaseRef.current === baseInputs) return;
    const typedInputs = pickChangedValues(previousBaseRef.current, form.getValues());
    previousBaseRef.current = baseInputs;
    form.reset(baseInputs);
    form.reset({ ...baseInputs, ...typedInputs }, { keepDefaultValues: true });
  });
  const serializedBase = JSON.stringify(baseInputs);
  useEffect(() => rebaseInputs(), [serializedBase]);

  return { form, baseInputs };
}
