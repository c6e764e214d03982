import type { FieldDefinition, TemplateContent } from '@waypost/domain/form-template';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormFields } from '../../../components/forms/FormFields';
import { Button, Sheet, useOverlay } from '../../../components/ui';
import { convertToInputs } from '../../../forms/form-inputs';
import { pickMedia, type MediaSource } from '../../../media/pick-media';
import type { LocalMedia } from '../../../services/file-store';
import { useServices } from '../../../services/services-context';
import { useAppDispatch } from '../../../store/hooks';

interface TemplatePreviewSheetProps {
  template: TemplateContent;
  onClose: () => void;
}

/** The employee's form, which works but stores no answers. */
export function TemplatePreviewSheet({
  template: { name, fields },
  onClose,
}: TemplatePreviewSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { showToast } = useOverlay();
  const form = useForm({ defaultValues: convertToInputs(fields, {}, useServices().locale.decimalSeparator) });
  const [media, setMedia] = useState<LocalMedia[]>([]);
  const checkAnswers = form.handleSubmit(() => showToast('These answers would complete the task'));

  async function pickPreviewMedia(
    _field: FieldDefinition,
    source: MediaSource,
    maxCount: number,
  ): Promise<LocalMedia[]> {
    const pickedMedia = await dispatch(pickMedia(source, maxCount));
    setMedia((currentMedia) => [...currentMedia, ...pickedMedia]);
    return pickedMedia;
  }

  return (
    <Sheet
      title={name.trim() || 'Preview'}
      subtitle="What employees see. Nothing here is saved."
      onClose={onClose}
      footer={<Button variant="secondary" label="Check answers" onPress={() => void checkAnswers()} />}
    >
      <FormFields fields={fields} form={form} media={media} pickMedia={pickPreviewMedia} />
    </Sheet>
  );
}
