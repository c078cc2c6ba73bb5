import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PressableScale, radii, shadows, spacing, SystemIcon, Text, useColors } from '@/ui';
import { TABS } from '@/ui/navigation/routes';

const TAB_BAR_INSETS = { top: 0, left: 0, right: 0, bottom: 78 };

function TabBar({ state, emitter, navigateToTab }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.separator }]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'text';
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => {
              emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) navigateToTab(route.key);
            }}
            style={[styles.tab, isSelected && { backgroundColor: colors.fill }]}
          >
            <SystemIcon name={tab.icon} size={24} color={color} />
            <Text variant="caption" color={color} style={styles.label}>
              {tab.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

export function PreviewTabs() {
  return (
    <SafeAreaInsetsContext value={TAB_BAR_INSETS}>
      {/* Native tabs mount every tab at launch, so these do too. */}
      <Tabs
        screenOptions={{ headerShown: false, lazy: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { fontSize: 11 },
});
