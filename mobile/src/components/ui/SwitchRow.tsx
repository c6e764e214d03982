import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme/theme';
import { addOpacity, gradients } from './theme/tokens';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: gradients.primary[1], false: addOpacity(colors.secondaryText, 0.5) }}
          thumbColor={colors.onHeader}
        />
      }
    />
  );
}
