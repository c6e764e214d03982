import type { FormResponse } from '@waypost/domain/form-response';
import type { TaskDetail } from '@waypost/domain/task-responses';
import { Fragment, type ReactNode } from 'react';
import { FormAnswers } from '../../../components/forms/FormAnswers';
import { IconTile, ListCard, ListRow, SectionHeader, IconLine } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';

/** Each author's latest response, and the one that the completion was validated against. */
function listShownResponses({ formResponses, events }: TaskDetail): FormResponse[] {
  const validatedId = events.find(({ details }) => details.formResponseId)?.details.formResponseId;
  return formResponses.filter(
    ({ id, userId }) =>
      id === validatedId || id === formResponses.findLast((other) => other.userId === userId)?.id,
  );
}

export function FormResponses({ detail }: { detail: TaskDetail }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();

  if (detail.template && detail.formResponses.length === 0) {
    return (
      <ListCard>
        <ListRow
          title={detail.template.name}
          subtitle="Not filled in"
          leading={<IconTile name="document-text" size={40} color="violet" />}
        />
      </ListCard>
    );
  }
  return listShownResponses(detail).map(({ id, templateVersionId, userName, submittedAt, values }) => {
    const template = detail.templates.find(({ versionId }) => versionId === templateVersionId);
    return (
      template && (
        <Fragment key={id}>
          <SectionHeader title={template.name} />
          <FormAnswers fields={template.fields} values={values} media={detail.media} />
          <IconLine
            icon="person-outline"
            text={`Filled in by ${userName}, ${formatter.formatDateTime(submittedAt, now)}`}
          />
        </Fragment>
      )
    );
  });
}
