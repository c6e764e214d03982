import { listMissingImportFields } from '@waypost/domain/import-rows';
import {
  IMPORT_FIELD_LABELS,
  importFieldSchema,
  type ImportColumn,
  type ImportField,
} from '@waypost/domain/task-import';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, FilterChip, ListRow, OptionRow, Sheet, Text } from '../../../components/ui';
import { formatList } from '../../../format/text';

type ColumnField = ImportField | null;

function getFieldLabel(field: ColumnField): string {
  return field ? IMPORT_FIELD_LABELS[field] : "Don't import";
}

interface FieldSheetProps {
  column: ImportColumn;
  onSelect: (field: ColumnField) => void;
  onClose: () => void;
}

function FieldSheet({ column, onSelect, onClose }: FieldSheetProps): ReactNode {
  return (
    <Sheet title={`Import “${column.name}” as`} subtitle={column.example} onClose={onClose}>
      <Column gap="none">
        {[null, ...importFieldSchema.options].map((field) => (
          <OptionRow
            key={getFieldLabel(field)}
            title={getFieldLabel(field)}
            isSelected={field === column.field}
            onPress={() => onSelect(field)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

interface ColumnsSheetProps {
  initialColumns: ImportColumn[];
  onApply: (fields: ColumnField[]) => void;
  onClose: () => void;
}

export function ColumnsSheet({ initialColumns, onApply, onClose }: ColumnsSheetProps): ReactNode {
  const [columns, setColumns] = useState(initialColumns);
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();
  const fields = columns.map(({ field }) => field);
  const missingLabels = listMissingImportFields(fields).map(getFieldLabel);

  /** Takes `field` away from the column that had it. */
  function assignField(field: ColumnField): void {
    setColumns(
      columns.map((column) => {
        if (column === editedColumn) return { ...column, field };
        return column.field === field ? { ...column, field: null } : column;
      }),
    );
    setEditedColumn(undefined);
  }

  return (
    <Sheet
      title="Match columns"
      subtitle="Choose what each column of the file holds"
      hasUnsavedInput={columns !== initialColumns}
      onClose={onClose}
      footer={
        <>
          {missingLabels.length > 0 && (
            <Text variant="secondaryStrong" color="warning" align="center">
              Still needed: {formatList(missingLabels)}
            </Text>
          )}
          <Button label="Apply" isDisabled={missingLabels.length > 0} onPress={() => onApply(fields)} />
        </>
      }
    >
      <Column gap="none">
        {columns.map((column, index) => (
          <ListRow
            key={index}
            title={column.name}
            subtitle={column.example || 'Empty'}
            trailing={
              <FilterChip
                hasMenu
                label={getFieldLabel(column.field)}
                aria-label={`${column.name}: ${getFieldLabel(column.field)}`}
                isSelected={column.field !== null}
                style={styles.fieldChip}
                onPress={() => setEditedColumn(column)}
              />
            }
          />
        ))}
      </Column>
      {editedColumn && (
        <FieldSheet column={editedColumn} onSelect={assignField} onClose={() => setEditedColumn(undefined)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fieldChip: { minWidth: 140, justifyContent: 'space-between' } });
