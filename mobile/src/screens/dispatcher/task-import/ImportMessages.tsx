import { IMPORT_FIELD_LABELS, type ImportField } from '@waypost/domain/task-import';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/describe-error';
import { Button, EmptyState, ScrollContent } from '../../../components/ui';
import { formatCount, formatList } from '../../../format/text';
import { describeFileError } from './import-errors';
import type { TaskImport } from './use-task-import';

interface MessageProps {
  taskImport: TaskImport;
}

/** `children` are the buttons of the footer. */
function Message({ children, ...props }: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollContent footer={children} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollContent>
  );
}

export function ReadFailureMessage({ taskImport, error }: MessageProps & { error: unknown }): ReactNode {
  const fileError = describeFileError(error);
  return (
    <Message
      icon={fileError ? 'document-outline' : 'cloud-offline-outline'}
      color={fileError ? 'error' : 'warning'}
      title={fileError ? "This file can't be imported" : "Couldn't check the file"}
      message={fileError ?? describeError(error)}
    >
      {!fileError && <Button icon="refresh" label="Retry" onPress={() => taskImport.reloadFile()} />}
      <Button
        variant={fileError ? 'primary' : 'secondary'}
        label="Choose another file"
        onPress={taskImport.chooseFile}
      />
    </Message>
  );
}

export function MissingColumnsMessage({
  taskImport,
  missingFields,
  onMatchColumns,
}: MessageProps & { missingFields: ImportField[]; onMatchColumns: () => void }): ReactNode {
  const labels = formatList(missingFields.map((field) => IMPORT_FIELD_LABELS[field].toLowerCase()));
  return (
    <Message
      icon="grid-outline"
      color="warning"
      title="Which column is which?"
      message={`Show Waypost where this file keeps each task's ${labels}.`}
    >
      <Button label="Match columns" onPress={onMatchColumns} />
      <Button variant="secondary" label="Choose another file" onPress={taskImport.chooseFile} />
    </Message>
  );
}

export function ResultMessage({ taskImport, onDone }: MessageProps & { onDone: () => void }): ReactNode {
  const { createdCount, rowsByFilter } = taskImport;
  const skippedCount = rowsByFilter.imported.length - createdCount;
  const problemCount = rowsByFilter.problems.length;
  const sentences = [
    'Find them on the Board by date.',
    skippedCount > 0 && `${formatCount(skippedCount, 'row was', 'rows were')} already imported.`,
    problemCount > 0 &&
      `${formatCount(problemCount, 'row with a problem was', 'rows with problems were')} left out.`,
  ];
  return (
    <Message
      icon="checkmark-done"
      color="success"
      title={`${formatCount(createdCount, 'task')} imported`}
      message={sentences.filter(Boolean).join('\n')}
    >
      <Button label="Back to the Board" onPress={onDone} />
      {problemCount > 0 ? (
        <Button
          variant="secondary"
          label={`Review ${formatCount(problemCount, 'row')} left out`}
          onPress={taskImport.resumeReview}
        />
      ) : (
        <Button variant="secondary" label="Import another file" onPress={taskImport.chooseFile} />
      )}
    </Message>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
