import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../../../components/ui';

/** Widths are in points at the default font size. */
const SCROLLING_COLUMNS = [
  { name: 'assignee', label: 'Assignee', width: 90 },
  { name: 'status', label: 'Status', width: 112 },
  { name: 'priority', label: 'Priority', width: 92 },
  { name: 'window', label: 'Window', width: 100 },
  { name: 'checkIn', label: 'Check-in', width: 104 },
] as const;

export type ScrollingColumn = (typeof SCROLLING_COLUMNS)[number]['name'];

const MIN_TITLE_WIDTH = 140;
/** Shows the assignee, the status and the edge of the next column. The title takes the rest of the screen. */
const SCROLLING_AREA_WIDTH = 220;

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
    const columnsWidth = columns.reduce((sum, column) => sum + column.width, 0);
    const minTitleWidth = Math.round(MIN_TITLE_WIDTH * scale);
    const fitsScreen = minTitleWidth + columnsWidth <= screenWidth;
    const visibleColumnsWidth = fitsScreen ? columnsWidth : SCROLLING_AREA_WIDTH;
    const titleWidth = Math.max(minTitleWidth, screenWidth - visibleColumnsWidth);
    return { titleWidth, columns, screenWidth, tableWidth: titleWidth + columnsWidth, scrollOffset };
  }, [screenWidth, fontScale, scrollOffset]);
}
