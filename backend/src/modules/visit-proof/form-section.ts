import {
  getFormValue,
  isValueFilled,
  type FormResponse,
  type FormValue,
} from '@waypost/domain/form-response';
import type { FieldDefinition } from '@waypost/domain/form-template';
import type { Media } from '@waypost/domain/media';
import type { TaskDetail } from '@waypost/domain/task-responses';
import type { ProofEntry, ProofSection } from './proof-content';

/** Prefers the response that completion validated, so that a later edit cannot change what the client signed. */
function findResponseForProof({ task, events, formResponses }: TaskDetail): FormResponse | undefined {
  const completion = events.find((event) => event.toStatus === 'completed');
  return (
    formResponses.find(({ id }) => id === completion?.details.formResponseId) ??
    formResponses.findLast(({ userId }) => userId === task.assigneeId)
  );
}

function buildAnswerEntry(
  { type, label }: FieldDefinition,
  value: FormValue | undefined,
  media: Media[],
): ProofEntry {
  if (type === 'checkbox') return { type: 'text', label, text: value === true ? 'Yes' : 'No' };
  if (!isValueFilled(value)) return { type: 'text', label, text: '—' };
  if (type === 'signature') return { type: 'signature', label, path: String(value) };
  if (!Array.isArray(value)) return { type: 'text', label, text: String(value) };
  if (type === 'image') return { type: 'photos', label, mediaIds: value };

  const fileNames = media.filter(({ id }) => value.includes(id)).map(({ fileName }) => fileName);
  return { type: 'text', label, text: fileNames.join('\n') };
}

export function buildFormSection(detail: TaskDetail): ProofSection | null {
  const response = findResponseForProof(detail);
  const template = detail.templates.find(({ versionId }) => versionId === response?.templateVersionId);
  if (!response || !template) return null;
  return {
    title: template.name,
    entries: template.fields.map((field) =>
      buildAnswerEntry(field, getFormValue(response.values, field.key), detail.media),
    ),
  };
}
