import type { ReactNode } from 'react';
import { Icon, Row, spacing, Text, Touchable, type IconName } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';

interface TotalHeadingProps {
  title: string;
  total: number;
  /** Set when a press shows or hides the content under the heading. */
  isExpanded?: boolean;
  onPress: () => void;
}

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-forward';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

/** The title of a chart, with the sum of its parts. */
export function TotalHeading({ title, total, isExpanded, onPress }: TotalHeadingProps): ReactNode {
  const totalText = `${useFormatter().formatNumber(total)} in all`;
  return (
    <Touchable
      label={`${title}: ${totalText}`}
      aria-expanded={isExpanded}
      disabled={total === 0}
      hitSlop={spacing.md}
      onPress={onPress}
    >
      <Row justify="space-between">
        <Text variant="cardTitle">{title}</Text>
        <Row gap="xxs">
          <Text variant="secondary">{totalText}</Text>
          {total > 0 && <Icon name={getChevronIcon(isExpanded)} size={14} />}
        </Row>
      </Row>
    </Touchable>
  );
}
