import type { TaskSortColumn } from '@waypost/domain/task-list';
import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../../../components/ui';

export type ScrollingColumn = Exclude<TaskSortColumn, 'title'>;

/** Widths are in points at the default font size. */
const SCROLLING_COLUMNS = [
  { name: 'assignee', label: 'Assignee', width: 96 },
  { name: 'status', label: 'Status', width: 110 },
  { name: 'priority', label: 'Priority', width: 92 },
  { name: 'window', label: 'Window', width: 156 },
  { name: 'checkIn', label: 'Check-in', width: 120 },
] as const;

const TITLE_SHARE_OF_SCREEN = 0.44;

export interface TableLayout {
  titleWidth: number;
  columns: { name: ScrollingColumn; label: string; width: number }[];
  screenWidth: number;
  tableWidth: number;
  /** The horizontal scroll position. Pinned views move right by as much, so they stay in place. */
  scrollOffset: Animated.Value;
}

export function useTableLayout(): TableLayout {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const [scrollOffset] = useState(() => new Animated.Value(0));

  return useMemo(() => {
    const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
    const columns = SCROLLING_COLUMNS.map((column) => ({
      ...column,
      width: Math.round(column.width * scale),
    }));
    const titleWidth = Math.round(screenWidth * TITLE_SHARE_OF_SCREEN);
    const contentWidth = columns.reduce((sum, column) => sum + column.width, titleWidth);
    return {
      titleWidth,
      columns,
      screenWidth,
      tableWidth: Math.max(contentWidth, screenWidth),
      scrollOffset,
    };
  }, [screenWidth, fontScale, scrollOffset]);
}
