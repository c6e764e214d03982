import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  text: string;
  numberOfLines?: number;
}

/** A line of secondary text after a small icon. */
export function IconLine({ icon, text, numberOfLines }: IconLineProps): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={15} />
      <Text variant="secondary" numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Row>
  );
}
