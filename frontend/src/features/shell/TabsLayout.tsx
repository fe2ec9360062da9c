import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { TabBarHeightContext } from '@/components/Screen';
import { useTemplateRefresh } from '@/services/hooks/useTemplateRefresh';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Library', icon: 'grid-view' },
  { name: 'collections', label: 'Collections', icon: 'folder' },
  { name: 'maker', label: 'Maker', icon: 'draw' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];
const BAR_HEIGHT = 64;
const BAR_MARGIN = 12;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="absolute w-[88%] max-w-sm flex-row self-center rounded-full border border-line bg-card px-2"
      style={{
        bottom: insets.bottom + BAR_MARGIN,
        height: BAR_HEIGHT,
        boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
      }}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const tone = isSelected ? 'link' : 'quiet';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="grow items-center justify-center active:opacity-60"
          >
            <Icon name={icon} tone={tone} />
            <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  useTemplateRefresh();
  return (
    <TabBarHeightContext value={BAR_HEIGHT + BAR_MARGIN}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
