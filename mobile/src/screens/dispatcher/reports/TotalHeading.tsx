import type { ReactNode } from 'react';
import { Icon, Row, spacing, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';

interface TotalHeadingProps {
  title: string;
  total: number;
  onPress: () => void;
}

/** The title of a chart, with the sum of its parts. */
export function TotalHeading({ title, total, onPress }: TotalHeadingProps): ReactNode {
  const totalText = `${useFormatter().formatNumber(total)} in all`;
  return (
    <Touchable label={`${title}: ${totalText}`} disabled={total === 0} hitSlop={spacing.md} onPress={onPress}>
      <Row justify="space-between">
        <Text variant="cardTitle">{title}</Text>
        <Row gap="xxs">
          <Text variant="secondary">{totalText}</Text>
          {total > 0 && <Icon name="chevron-forward" size={14} />}
        </Row>
      </Row>
    </Touchable>
  );
}
