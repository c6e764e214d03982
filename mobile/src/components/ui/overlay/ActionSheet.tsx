import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  actions: SheetAction[];
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ title, subtitle, icon, isDestructive, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            titleColor={isDestructive ? 'error' : 'text'}
            leading={<IconTile name={icon} size={38} color={isDestructive ? 'error' : 'accent'} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
