import { Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import { Glow } from './Glow';
import { GradientFill } from './GradientFill';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconComponent;
}

interface TabBarProps<Key extends string> {
  tabs: readonly Tab<Key>[];
  activeKey: Key;
  onSelect(key: Key): void;
}

/** Five labels share the screen's width, so they cannot follow the system text size further. */
const MAX_LABEL_SCALE = 1.2;

// iOS has no trait for `tablist` or `tab`; VoiceOver announces the children of a `tabbar` as tabs.
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export const TabBar = <Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>) => {
  const { accent, colors, isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.background}>
      <View
        {...TAB_LIST_PROPS}
        style={[
          styles.bar,
          { paddingBottom: Math.max(insets.bottom, spacing.sm) },
        ]}
      >
        {isDark && (
          <GradientFill
            direction="vertical"
            colors={[colors.raised, colors.surface]}
          />
        )}
        {tabs.map(({ key, label, icon }) => {
          const isActive = key === activeKey;
          const color = isActive ? 'accent' : 'text3';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              {isActive && (
                <Glow
                  color={isDark ? accent.to : accent.glow}
                  strength={0.38}
                  style={styles.glow}
                />
              )}
              <Icon
                icon={icon}
                size={24}
                color={color}
                fillOpacity={isActive ? 0.18 : 0}
              />
              <Text
                variant="tag"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.bg },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.line}`,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.gutter },
  glow: { top: -12, bottom: -12, left: -12, right: -12 },
}));
