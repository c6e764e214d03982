import type { Series } from '@waypost/domain/series';
import { isAssignable } from '@waypost/domain/user';
import { useListTemplatesQuery } from '../../../store/templates-api';
import { useListUsersQuery } from '../../../store/users-api';

export interface SeriesReferences {
  assigneeName: string | undefined;
  /** What new visits no longer receive. */
  warnings: string[];
}

export function useSeriesReferences(): (series: Series) => SeriesReferences {
  const { data: users } = useListUsersQuery();
  const { data: templates } = useListTemplatesQuery();

  return ({ assigneeId, templateId }) => {
    const assignee = users?.find(({ id }) => id === assigneeId);
    const warnings: string[] = [];
    if (assignee && !isAssignable(assignee))
      warnings.push(`${assignee.displayName} can no longer take tasks, so new visits are unassigned.`);
    if (templateId && templates?.every(({ id }) => id !== templateId))
      warnings.push('The form has been archived, so new visits have none.');
    return { assigneeName: assigneeId ? assignee?.displayName : 'Unassigned', warnings };
  };
}
