import { weakMapMemoize } from '@reduxjs/toolkit';
import type { FormTemplate } from '@waypost/domain/form-template';
import { isOpenStatus } from '@waypost/domain/task-status';
import { createTransform } from 'redux-persist';
import { countBytes } from '../guarded-storage';
import type { TaskCache } from './employee-tasks-slice';
import type { TaskEntry } from './task-entry';

const MAX_STORED_CACHE_BYTES = 1_500_000;

/** redux-persist serialises each value twice. */
const measureStoredBytes = weakMapMemoize((value: TaskEntry | FormTemplate) =>
  countBytes(JSON.stringify(JSON.stringify(value))),
);

function compareByRelevance({ task: first }: TaskEntry, { task: second }: TaskEntry): number {
  return (
    Number(second.status === 'in_progress') - Number(first.status === 'in_progress') ||
    Number(isOpenStatus(second.status)) - Number(isOpenStatus(first.status)) ||
    Date.parse(first.windowStart) - Date.parse(second.windowStart)
  );
}

/** Keeps the most relevant tasks that fit, with their templates. */
function limitCacheSize(cache: TaskCache): TaskCache {
  const limitedCache: TaskCache = { ...cache, entriesByTaskId: {}, templatesByVersionId: {} };
  let storedBytes = 0;
  for (const entry of Object.values(cache.entriesByTaskId).sort(compareByRelevance)) {
    const versionIds = new Set(
      [entry.task, ...entry.formResponses].flatMap((record) => record.templateVersionId ?? []),
    );
    const newTemplates = [...versionIds]
      .filter((versionId) => !limitedCache.templatesByVersionId[versionId])
      .flatMap((versionId) => cache.templatesByVersionId[versionId] ?? []);

    for (const value of [entry, ...newTemplates]) storedBytes += measureStoredBytes(value);
    if (storedBytes > MAX_STORED_CACHE_BYTES) break;

    limitedCache.entriesByTaskId[entry.task.id] = entry;
    for (const template of newTemplates) limitedCache.templatesByVersionId[template.versionId] = template;
  }
  return limitedCache;
}

export const employeeTasksStorageOptions = {
  whitelist: ['cache'],
  transforms: [createTransform(limitCacheSize, null, { whitelist: ['cache'] })],
};
