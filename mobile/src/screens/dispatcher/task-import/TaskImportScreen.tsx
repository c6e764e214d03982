import type { ReactNode } from 'react';

export function TaskImportScreen(): ReactNode {
  return null;
}
