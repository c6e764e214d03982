import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const MARK_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof MARK_ICONS;
}

export function OptionRow({ isSelected, role = 'radio', trailing, ...rowProps }: OptionRowProps): ReactNode {
  const icons = MARK_ICONS[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <>
          {trailing}
          <Icon
            name={isSelected ? icons.selected : icons.unselected}
            size={24}
            color={isSelected ? 'accent' : 'secondaryText'}
          />
        </>
      }
    />
  );
}
