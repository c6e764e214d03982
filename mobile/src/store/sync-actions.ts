// Signals that stored data may be out of date. Each feature listens and refetches its own data.
import { createAction } from '@reduxjs/toolkit';

/** Anything may have changed: dispatched on start, reconnect, foreground and push. */
export const refreshRequested = createAction('sync/refreshRequested');

export const tasksChanged = createAction<{ taskIds: string[] }>('sync/tasksChanged');

export const userChanged = createAction<{ userId: string }>('sync/userChanged');
