import type { ReactNode } from 'react';

export function EmployeeChatScreen(): ReactNode {
  return null;
}
