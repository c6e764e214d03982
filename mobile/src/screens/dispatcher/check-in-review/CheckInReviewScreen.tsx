import type { ReactNode } from 'react';

export function CheckInReviewScreen(): ReactNode {
  return null;
}
