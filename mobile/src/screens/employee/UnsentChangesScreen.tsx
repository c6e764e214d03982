import type { ReactNode } from 'react';

export function UnsentChangesScreen(): ReactNode {
  return null;
}
