import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7 };

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  /** What a screen reader announces. */
  label: string;
  style?: ViewProps['style'];
  children?: ReactNode;
};

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
