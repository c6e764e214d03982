import {
  getMaxItems,
  isMediaFieldType,
  type FieldDefinition,
  type FieldType,
} from '@waypost/domain/form-template';
import { formatCount } from '../../format/text';
import type { ColorName, IconName } from '../ui';

export const FIELD_APPEARANCES: Record<FieldType, { label: string; icon: IconName; color: ColorName }> = {
  text: { label: 'Text', icon: 'text', color: 'info' },
  number: { label: 'Number', icon: 'calculator', color: 'info' },
  checkbox: { label: 'Checkbox', icon: 'checkbox', color: 'success' },
  select: { label: 'Choice', icon: 'list', color: 'success' },
  image: { label: 'Photos', icon: 'camera', color: 'accent' },
  file: { label: 'Files', icon: 'attach', color: 'accent' },
  signature: { label: 'Signature', icon: 'pencil', color: 'violet' },
};

/** "Photos · up to 10 · Required" */
export function describeField(field: FieldDefinition): string {
  return [
    FIELD_APPEARANCES[field.type].label,
    field.type === 'select' && formatCount(field.options?.length ?? 0, 'option'),
    isMediaFieldType(field.type) && `up to ${getMaxItems(field)}`,
    field.required && 'Required',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "7 fields · 3 required" */
export function describeFields(fields: FieldDefinition[]): string {
  const requiredCount = fields.filter((field) => field.required).length;
  return `${formatCount(fields.length, 'field')} · ${requiredCount || 'none'} required`;
}
