import type { ReactNode } from 'react';

export function FormScreen(): ReactNode {
  return null;
}
