import type { EncodingSample, ImportEncoding } from '@waypost/domain/task-import';
import type { ReactNode } from 'react';
import { FileQuestion } from './FileQuestion';

export const ENCODING_LABELS: Record<ImportEncoding, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
};

interface EncodingQuestionProps {
  samples: EncodingSample[];
  onAnswer: (encoding: ImportEncoding) => void;
}

export function EncodingQuestion({ samples, onAnswer }: EncodingQuestionProps): ReactNode {
  return (
    <FileQuestion
      icon="language-outline"
      title="Which spelling is right?"
      message="This file doesn't name its alphabet. Your answer applies to every word in it."
      promptLabel="Choose a spelling"
      options={samples.map(({ encoding, text }) => ({
        value: encoding,
        title: text,
        subtitle: ENCODING_LABELS[encoding],
      }))}
      onAnswer={onAnswer}
    />
  );
}
