import type { ReactNode } from 'react';

export function SeriesListScreen(): ReactNode {
  return null;
}
