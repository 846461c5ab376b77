import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon.tsx';
import { HasTabBarContext } from '../../ui/insets.ts';
import { useColors } from '../../ui/theme.ts';
import { FONTS, HEIGHTS } from '../../ui/tokens.ts';
import { useOfficeStartTab } from './use-office-start-tab.ts';

const TABS = [
  { routeName: '(search)', labelKey: 'tabs.search', icon: Search },
  { routeName: 'requests', labelKey: 'tabs.requests', icon: ClipboardList },
  { routeName: 'showings', labelKey: 'tabs.showings', icon: CalendarDays },
  { routeName: 'directory', labelKey: 'tabs.directory', icon: Users },
  { routeName: 'more', labelKey: 'tabs.more', icon: LayoutGrid },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  useOfficeStartTab();
  return (
    <HasTabBarContext value>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: FONTS.medium, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
          tabBarStyle: { height: HEIGHTS.tabBar + bottom, paddingTop: 2 },
        }}
      >
        {TABS.map(({ routeName, labelKey, icon }) => (
          <Tabs.Screen
            key={routeName}
            name={routeName}
            options={{
              title: t(labelKey),
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />
              ),
            }}
          />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
