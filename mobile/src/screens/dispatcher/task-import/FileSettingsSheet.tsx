import {
  dateOrderSchema,
  importEncodingSchema,
  type ImportOptions,
  type ImportPreview,
} from '@waypost/domain/task-import';
import { useState, type ReactNode } from 'react';
import { Column, IconTile, ListRow, OptionRow, SectionHeader, Sheet } from '../../../components/ui';
import { ColumnsSheet } from './ColumnsSheet';
import { DATE_ORDER_LABELS } from './DateOrderQuestion';
import { ENCODING_LABELS } from './EncodingQuestion';
import type { TaskImport } from './use-task-import';

interface OptionGroupProps<Value> {
  title: string;
  values: Value[];
  selectedValue: string | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

function OptionGroup<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <Column gap="none">
      <SectionHeader title={title} />
      {values.map((value) => (
        <OptionRow
          key={value}
          title={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Column>
  );
}

interface FileSettingsSheetProps {
  taskImport: TaskImport;
  preview: ImportPreview;
  onClose: () => void;
}

/** Offers only the settings that this file leaves open. */
export function FileSettingsSheet({ taskImport, preview, onClose }: FileSettingsSheetProps): ReactNode {
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const { dateOrder, encoding } = taskImport.options;
  const matchedCount = preview.columns.filter(({ field }) => field).length;

  function applyChanges(changes: ImportOptions): void {
    onClose();
    taskImport.reloadFile(changes);
  }

  return (
    <Sheet title="File settings" subtitle={taskImport.file?.fileName} onClose={onClose}>
      <ListRow
        leading={<IconTile name="grid" />}
        title="Match columns"
        subtitle={`${matchedCount} of ${preview.columns.length} are imported`}
        onPress={() => setIsColumnsSheetOpen(true)}
      />
      {preview.sheetNames.length > 1 && (
        <OptionGroup
          title="Sheet"
          values={preview.sheetNames}
          selectedValue={preview.sheetName}
          getLabel={String}
          onSelect={(sheetName) => applyChanges({ sheetName, columns: undefined })}
        />
      )}
      {dateOrder && (
        <OptionGroup
          title="Dates"
          values={dateOrderSchema.options}
          selectedValue={dateOrder}
          getLabel={(value) => DATE_ORDER_LABELS[value]}
          onSelect={(value) => applyChanges({ dateOrder: value })}
        />
      )}
      {encoding && (
        <OptionGroup
          title="Alphabet"
          values={importEncodingSchema.options}
          selectedValue={encoding}
          getLabel={(value) => ENCODING_LABELS[value]}
          onSelect={(value) => applyChanges({ encoding: value })}
        />
      )}
      {isColumnsSheetOpen && (
        <ColumnsSheet
          initialColumns={preview.columns}
          onApply={(columns) => applyChanges({ columns })}
          onClose={() => setIsColumnsSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}
