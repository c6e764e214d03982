import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { BADGE_COLOR, fonts, radii } from './theme/tokens';

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing for 0. */
export function Badge({ count, style }: { count: number; style?: ViewProps['style'] }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        color="onHeader"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: BADGE_COLOR,
  },
  count: { fontFamily: fonts.bold },
});
