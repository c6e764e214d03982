import type { ReactNode } from 'react';
import { IconTile, ListCard, ListRow, type IconName } from '../ui';

interface MapNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  onPress?: () => void;
}

/** The empty state of a map, as a card that leaves the map visible. */
export function MapNotice({ icon, title, message, onPress }: MapNoticeProps): ReactNode {
  return (
    <ListCard>
      <ListRow title={title} subtitle={message} leading={<IconTile name={icon} />} onPress={onPress} />
    </ListCard>
  );
}
