import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { avatarColors, fonts, radii } from './theme/tokens';

function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1)]
    .map((word) => Array.from(word ?? '')[0])
    .join('')
    .toUpperCase();
}

function getAvatarColor(name: string): string {
  const hash = Array.from(name).reduce((sum, character) => (sum * 37 + character.charCodeAt(0)) >>> 0, 0);
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

interface AvatarProps {
  name: string;
  size?: number;
  style?: ViewProps['style'];
}

/** Decorative: the name is always written or announced beside it. */
export function Avatar({ name, size = 40, style }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(name) }, style]}
    >
      <Text
        color="onHeader"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
