import { listMissingImportFields } from '@waypost/domain/import-rows';
import type { ImportPreview } from '@waypost/domain/task-import';
import { useState, type ReactNode } from 'react';
import { ColumnsSheet } from './ColumnsSheet';
import { DateOrderQuestion } from './DateOrderQuestion';
import { EncodingQuestion } from './EncodingQuestion';
import { FileNotices } from './FileNotices';
import { MissingColumnsMessage } from './ImportMessages';
import { RowReview } from './RowReview';
import type { TaskImport } from './use-task-import';

interface FilePreviewProps {
  taskImport: TaskImport;
  preview: ImportPreview;
  onOpenSettings: () => void;
}

/** Asks what the file leaves open, then shows its rows. */
export function FilePreview({ taskImport, preview, onOpenSettings }: FilePreviewProps): ReactNode {
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const openColumnsSheet = (): void => setIsColumnsSheetOpen(true);

  function renderContent(): ReactNode {
    // The encoding comes first, since headers and month names depend on it.
    if (preview.encodingSamples) {
      return (
        <EncodingQuestion
          samples={preview.encodingSamples}
          onAnswer={(encoding) => taskImport.reloadFile({ encoding })}
        />
      );
    }
    const missingFields = listMissingImportFields(preview.columns.map(({ field }) => field));
    if (missingFields.length > 0) {
      return (
        <MissingColumnsMessage
          taskImport={taskImport}
          missingFields={missingFields}
          onMatchColumns={openColumnsSheet}
        />
      );
    }
    if (preview.ambiguousDate) {
      return (
        <DateOrderQuestion
          ambiguousDate={preview.ambiguousDate}
          onAnswer={(dateOrder) => taskImport.reloadFile({ dateOrder })}
        />
      );
    }
    return (
      <RowReview
        taskImport={taskImport}
        notices={
          <FileNotices
            preview={preview}
            readyRows={taskImport.rowsByFilter.ready}
            onMatchColumns={openColumnsSheet}
            onOpenSettings={onOpenSettings}
          />
        }
      />
    );
  }

  return (
    <>
      {renderContent()}
      {isColumnsSheetOpen && (
        <ColumnsSheet
          initialColumns={preview.columns}
          onApply={(columns) => taskImport.reloadFile({ columns })}
          onClose={() => setIsColumnsSheetOpen(false)}
        />
      )}
    </>
  );
}
