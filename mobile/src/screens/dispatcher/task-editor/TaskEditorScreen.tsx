import type { ReactNode } from 'react';

export function TaskEditorScreen(): ReactNode {
  return null;
}
