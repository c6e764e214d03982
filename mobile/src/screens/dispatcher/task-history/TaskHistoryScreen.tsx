import type { ReactNode } from 'react';

export function TaskHistoryScreen(): ReactNode {
  return null;
}
