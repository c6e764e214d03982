/** The zIndex of each kind of marker. */
export const MARKER_LAYERS = {
  dot: 1,
  task: 2,
  taskCluster: 3,
  staleEmployee: 4,
  employee: 5,
  selected: 6,
} as const;
