import { TabBarLayoutContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from './Badge';
import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme/theme';
import { addOpacity, fonts, getTintColor, radii, sizes, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

const TAB_BAR_HEIGHT = 68;

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The height that the tab bar, or else the system's home bar, covers at the bottom of this screen. */
export function useBottomInset(): number {
  const isInsideTabs = use(TabBarLayoutContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const insets = useSafeAreaInsets();
  return isInsideTabs ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom;
}

export interface TabIcons {
  focused: IconName;
  unfocused: IconName;
}

interface TabProps {
  label: string;
  icons: TabIcons | undefined;
  badgeCount: number;
  isFocused: boolean;
  onPress: () => void;
}

function Tab({ label, icons, badgeCount, isFocused, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const color = isFocused ? 'accent' : 'secondaryText';
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: isFocused ? 1 : 0,
    transform: [{ scale: withSpring(isFocused ? 1 : 0.8) }],
  }));
  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
      {icons && <Icon name={isFocused ? icons.focused : icons.unfocused} size={23} color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  iconsByRoute: Record<string, TabIcons>;
}

export function TabBar({ state, descriptors, navigation, iconsByRoute }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const bottom = useTabBarOffset();

  function selectTab(route: Route<string>): void {
    playHaptic('selection');
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <>
      {/* Fades out the content that scrolls under the bar. */}
      <LinearGradient
        colors={[addOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.7]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View style={[styles.container, { bottom }]}>
        <BlurView tint={scheme} intensity={40} style={styles.blur}>
          <View role="tablist" style={styles.tabs}>
            {state.routes.map((route, index) => (
              <Tab
                key={route.key}
                label={descriptors[route.key]?.options.title ?? route.name}
                icons={iconsByRoute[route.name]}
                badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
                isFocused={index === state.index}
                onPress={() => selectTab(route)}
              />
            ))}
          </View>
        </BlurView>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TAB_BAR_HEIGHT,
    borderRadius: radii.tabBar,
    boxShadow: `0 10px 28px ${colors.shadow}`,
  },
  blur: {
    flex: 1,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  tabs: { flex: 1, flexDirection: 'row', padding: 6, backgroundColor: addOpacity(colors.surface, 0.92) },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: spacing.xs,
  },
  highlight: { borderRadius: radii.card, backgroundColor: getTintColor('accent') },
  label: { fontFamily: fonts.semibold },
  badge: { position: 'absolute', top: 2, left: '54%' },
}));
