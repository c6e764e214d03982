import type { ComponentType } from 'react';
import { AcceptSheet, DeclineSheet } from '../../../components/tasks/actions/AssignmentActions';
import { CompleteSheet } from './CompleteSheet';
import { CheckInSheet, CommentSheet, FailedVisitSheet, type VisitSheetProps } from './VisitSheets';

export type SheetName = 'accept' | 'decline' | 'checkIn' | 'complete' | 'comment' | 'failedVisit';

export const TASK_SHEETS: Record<SheetName, ComponentType<VisitSheetProps>> = {
  accept: AcceptSheet,
  decline: DeclineSheet,
  checkIn: CheckInSheet,
  complete: CompleteSheet,
  comment: CommentSheet,
  failedVisit: FailedVisitSheet,
};
