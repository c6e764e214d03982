import type { ReactNode } from 'react';

export function LiveMapScreen(): ReactNode {
  return null;
}
