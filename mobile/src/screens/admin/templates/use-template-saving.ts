import type { FormTemplate, TemplateContent } from '@waypost/domain/form-template';
import { getErrorCode } from '../../../api/request-errors';
import { useOverlay } from '../../../components/ui';
import { useClientId } from '../../../hooks/use-client-id';
import { useSaveTemplateMutation } from '../../../store/templates-api';

const CONFLICT_DIALOG = {
  title: 'This template has changed',
  message:
    'A newer version was saved while you were editing. Saving yours replaces it. To see it, leave without saving and open the template again.',
  confirmLabel: 'Replace it',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Returns a function that saves the next version of `editedTemplate`, or else a new template.
 * It resolves with false when the user declines to replace a newer version.
 */
export function useTemplateSaving(
  editedTemplate: FormTemplate | undefined,
): (content: TemplateContent) => Promise<boolean> {
  const { requestConfirmation } = useOverlay();
  const addClientId = useClientId();
  const [sendTemplate] = useSaveTemplateMutation();

  return async function saveTemplate(content) {
    const request = addClientId({ ...content, templateId: editedTemplate?.id });
    try {
      await sendTemplate({ ...request, versionId: editedTemplate?.versionId }).unwrap();
    } catch (error) {
      if (getErrorCode(error) !== 'version_conflict') throw error;
      if (!(await requestConfirmation(CONFLICT_DIALOG))) return false;
      await sendTemplate(request).unwrap();
    }
    return true;
  };
}
