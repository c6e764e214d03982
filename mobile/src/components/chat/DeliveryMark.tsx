import type { ReactNode } from 'react';
import type { Delivery } from '../../store/chat/thread-entries';
import { Icon, Row, Text, type ColorName, type IconName } from '../ui';

const APPEARANCES: Record<Delivery, { label: string; icon: IconName; isLabelShown: boolean }> = {
  pending: { label: 'pending', icon: 'time-outline', isLabelShown: true },
  failed: { label: 'not sent', icon: 'alert-circle', isLabelShown: true },
  refused: { label: 'not sent', icon: 'alert-circle', isLabelShown: true },
  sent: { label: 'Sent', icon: 'checkmark', isLabelShown: false },
  read: { label: 'Read', icon: 'checkmark-done', isLabelShown: false },
};

export function DeliveryMark({ delivery, color }: { delivery: Delivery; color: ColorName }): ReactNode {
  const { label, icon, isLabelShown } = APPEARANCES[delivery];
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {isLabelShown && (
        <Text variant="caption" color={color}>
          {label}
        </Text>
      )}
      <Icon name={icon} size={15} color={color} />
    </Row>
  );
}
