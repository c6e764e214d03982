import { useState, type ReactNode } from 'react';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import { IconButton, Screen } from '../../../components/ui';
import { useDiscardConfirmation } from '../../../hooks/use-discard-confirmation';
import { useFormatter } from '../../../hooks/use-formatter';
import { FileChooser } from './FileChooser';
import { FilePreview } from './FilePreview';
import { FileSettingsSheet } from './FileSettingsSheet';
import { ReadFailureMessage, ResultMessage } from './ImportMessages';
import { ProgressView } from './ProgressView';
import { useTaskImport } from './use-task-import';

export function TaskImportScreen(): ReactNode {
  const formatter = useFormatter();
  const taskImport = useTaskImport();
  const { step, file, preview, rowsByFilter } = taskImport;
  const { leaveScreen } = useDiscardConfirmation(rowsByFilter.ready.length > 0);
  const [isSettingsSheetOpen, setIsSettingsSheetOpen] = useState(false);
  const openSettingsSheet = (): void => setIsSettingsSheetOpen(true);

  function renderStep(): ReactNode {
    switch (step.name) {
      case 'choosing':
        return <FileChooser onChooseFile={taskImport.chooseFile} />;
      case 'reading':
      case 'geocoding':
      case 'committing':
        return <ProgressView key={step.name} progress={step} />;
      case 'read_failed':
        return <ReadFailureMessage taskImport={taskImport} error={step.error} />;
      case 'reviewing':
        return (
          preview && (
            <FilePreview taskImport={taskImport} preview={preview} onOpenSettings={openSettingsSheet} />
          )
        );
      case 'finished':
        return <ResultMessage taskImport={taskImport} onDone={leaveScreen} />;
    }
  }

  return (
    <Screen>
      <StackHeader
        title="Import tasks"
        subtitle={file?.fileName ?? `Times are in ${formatter.formatTimezone()}`}
        actions={
          step.name === 'reviewing' && (
            <>
              <IconButton
                variant="header"
                icon="folder-open-outline"
                label="Replace the file"
                onPress={taskImport.chooseFile}
              />
              <IconButton
                variant="header"
                icon="options-outline"
                label="File settings"
                onPress={openSettingsSheet}
              />
            </>
          )
        }
      />
      {renderStep()}
      {isSettingsSheetOpen && preview && (
        <FileSettingsSheet
          taskImport={taskImport}
          preview={preview}
          onClose={() => setIsSettingsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
