/** The zIndex of each kind of marker. */
export const MARKER_LAYERS = { dot: 1, task: 2, taskCluster: 3, employee: 4, selected: 5 } as const;
