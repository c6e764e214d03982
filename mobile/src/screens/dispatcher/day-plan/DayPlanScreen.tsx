import type { ReactNode } from 'react';

export function DayPlanScreen(): ReactNode {
  return null;
}
