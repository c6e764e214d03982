import type { ReactNode } from 'react';
import { Banner, Button, Footer, Text } from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useIsOnline } from '../../../hooks/use-observable';
import { describeCommitError } from './import-errors';
import type { TaskImport } from './use-task-import';

function buildNote({ ready, problems }: TaskImport['rowsByFilter'], isOnline: boolean): string | null {
  if (!isOnline) return 'You are offline. Connect to import.';
  if (problems.length > 0)
    return `${formatCount(problems.length, 'row with a problem', 'rows with problems')} will be left out.`;
  return ready.length === 0 ? 'Every row of this file is already imported.' : null;
}

export function CommitFooter({ taskImport }: { taskImport: TaskImport }): ReactNode {
  const { step, createdCount, rowsByFilter } = taskImport;
  const isOnline = useIsOnline();
  const note = buildNote(rowsByFilter, isOnline);
  const readyCount = rowsByFilter.ready.length;
  return (
    <Footer>
      {'commitError' in step && (
        <Banner
          severity="error"
          title={
            createdCount > 0 ? `Import stopped after ${formatCount(createdCount, 'task')}` : 'Import stopped'
          }
          message={describeCommitError(step.commitError)}
        />
      )}
      {note !== null && (
        <Text variant="secondary" align="center">
          {note}
        </Text>
      )}
      {readyCount > 0 ? (
        <Button
          label={`Import ${formatCount(readyCount, 'task')}`}
          isDisabled={!isOnline}
          onPress={taskImport.commitReadyRows}
        />
      ) : (
        <Button
          variant="secondary"
          label="Choose another file"
          isDisabled={!isOnline}
          onPress={taskImport.chooseFile}
        />
      )}
    </Footer>
  );
}
