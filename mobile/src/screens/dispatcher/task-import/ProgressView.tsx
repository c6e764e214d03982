import type { ReactNode } from 'react';
import { EmptyState, ProgressBar, Text } from '../../../components/ui';
import type { ImportProgress } from './import-state';

const APPEARANCES = {
  reading: {
    icon: 'document-text-outline',
    title: 'Reading the file',
    message: 'Nothing is imported until you confirm.',
  },
  geocoding: {
    icon: 'location-outline',
    title: 'Finding addresses',
    message: 'Nothing is imported until you confirm.',
  },
  committing: {
    icon: 'cloud-upload-outline',
    title: 'Importing tasks',
    message: 'Keep this screen open until it finishes.',
  },
} as const;

export function ProgressView({ progress }: { progress: ImportProgress }): ReactNode {
  const appearance = APPEARANCES[progress.name];
  const isReading = progress.name === 'reading';
  const fraction = isReading
    ? progress.uploadFraction
    : progress.completedCount / Math.max(1, progress.totalCount);
  return (
    <EmptyState {...appearance}>
      <ProgressBar label={appearance.title} fraction={fraction} />
      <Text variant="secondaryStrong" align="center">
        {isReading
          ? `${Math.round(fraction * 100)}% sent`
          : `${progress.completedCount} of ${progress.totalCount}`}
      </Text>
    </EmptyState>
  );
}
