import type { ReactNode } from 'react';

export function EmployeeMapScreen(): ReactNode {
  return null;
}
