// react-hook-form reads dots and brackets in a name as a path, so inputs are held by field index, not by key.
import {
  getFormValue,
  isValueFilled,
  listMissingFields,
  type FormValue,
  type FormValues,
} from '@waypost/domain/form-response';
import { isMediaFieldType, type FieldDefinition, type FieldType } from '@waypost/domain/form-template';
import { formatNumberInput, parseNumberInput } from './number-input';

/** What a field's control holds. A number field holds its text. */
export type FieldInput = string | boolean | string[];

export interface FormInputs {
  inputs: FieldInput[];
}

const MISSING_VALUE_MESSAGES: Record<FieldType, string> = {
  text: 'Fill this in to complete the task',
  number: 'Enter a number to complete the task',
  checkbox: 'Tick this to complete the task',
  select: 'Choose an option to complete the task',
  image: 'Add a photo to complete the task',
  file: 'Attach a file to complete the task',
  signature: 'Add a signature to complete the task',
};

function convertToInput(
  { type }: FieldDefinition,
  value: FormValue | undefined,
  decimalSeparator: string,
): FieldInput {
  if (typeof value === 'number') return formatNumberInput(value, decimalSeparator);
  if (value !== undefined) return value;
  if (isMediaFieldType(type)) return [];
  return type === 'checkbox' ? false : '';
}

function convertToValue(
  { type }: FieldDefinition,
  input: FieldInput | undefined,
  decimalSeparator: string,
): FormValue | null {
  if (input === undefined || !isValueFilled(input)) return null;
  if (typeof input === 'boolean') return input;
  // A copy, because the store freezes what it is given.
  if (Array.isArray(input)) return [...input];
  return type === 'number' ? parseNumberInput(input, decimalSeparator) : input.trim();
}

export function convertToInputs(
  fields: FieldDefinition[],
  values: FormValues,
  decimalSeparator: string,
): FormInputs {
  return {
    inputs: fields.map((field) => convertToInput(field, getFormValue(values, field.key), decimalSeparator)),
  };
}

/** Omits empty inputs, and number inputs that are not a number. */
export function convertToValues(
  fields: FieldDefinition[],
  { inputs }: FormInputs,
  decimalSeparator: string,
): FormValues {
  const entries = fields.flatMap((field, index): [string, FormValue][] => {
    const value = convertToValue(field, inputs[index], decimalSeparator);
    return value === null ? [] : [[field.key, value]];
  });
  return Object.fromEntries(entries);
}

/** Returns the message to show beside the field, if its input is invalid or missing. */
export function findInputError(
  field: FieldDefinition,
  input: FieldInput,
  decimalSeparator: string,
): string | undefined {
  const values = convertToValues([field], { inputs: [input] }, decimalSeparator);
  if (isValueFilled(input) && getFormValue(values, field.key) === undefined) {
    return `Enter a number such as 1250 or 12${decimalSeparator}5`;
  }
  return listMissingFields([field], values).length > 0 ? MISSING_VALUE_MESSAGES[field.type] : undefined;
}
