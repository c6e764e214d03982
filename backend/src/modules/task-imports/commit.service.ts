import type { BatchRow, ImportBatchResponse } from '@waypost/domain/task-import';
import type { UserContext } from '../../context';
import { buildCreation } from '../tasks/dispatch-changes';
import { saveTaskChanges } from '../tasks/task-changes';
import { loadTaskReferences } from '../tasks/task-references';
import { allocateTaskNumbers } from '../tasks/tasks.queries';
import { findImportedTaskNumbers, insertImportKeys, lockImportKeys } from './import-keys.queries';

async function createTasks(transaction: UserContext, rows: BatchRow[]): Promise<void> {
  if (rows.length === 0) return;
  const references = await loadTaskReferences(
    transaction,
    rows.map(({ task }) => task),
  );
  const firstNumber = await allocateTaskNumbers(transaction, rows.length);
  const creations = rows.map(({ importKey, task }, index) => ({
    ...buildCreation(transaction, references, task, firstNumber + index),
    importKey,
  }));
  await saveTaskChanges(transaction, creations);
  await insertImportKeys(
    transaction,
    creations.map(({ importKey, task }) => ({ importKey, taskId: task.id })),
  );
}

/** Creates a task for each importKey that the company has not imported, so any batch is safe to repeat. */
export async function commitBatch(transaction: UserContext, rows: BatchRow[]): Promise<ImportBatchResponse> {
  const rowsByKey = new Map(rows.map((row) => [row.importKey, row]));
  const importKeys = [...rowsByKey.keys()];

  await lockImportKeys(transaction);
  const existingNumbers = await findImportedTaskNumbers(transaction, importKeys);
  const newRows = [...rowsByKey.values()].filter(({ importKey }) => !existingNumbers.has(importKey));
  await createTasks(transaction, newRows);

  const taskNumbers = await findImportedTaskNumbers(transaction, importKeys);
  return { createdCount: newRows.length, taskNumbers: Object.fromEntries(taskNumbers) };
}
