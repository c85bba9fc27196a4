import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { RestingTab } from './resting-tab';
import { TabButton } from './tab-button';
import { useFavouritesAhead } from './use-favourites-ahead';

const TABS = [
  { route: 'index', title: 'Explore', icon: 'mountain' },
  { route: 'favourites', title: 'Favourites', icon: 'star' },
  { route: 'search', title: 'Search', icon: 'search' },
  { route: 'settings', title: 'Settings', icon: 'settings' },
] as const;

const BAR_HEIGHT = 56;

export function TabLayout(): ReactElement {
  const theme = useTheme();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  const isFavouritesAhead = useFavouritesAhead();
  return (
    <Tabs
      screenLayout={({ route, children }) => (
        <RestingTab routeKey={route.key}>{children}</RestingTab>
      )}
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveBackgroundColor: theme.actionWash,
        tabBarStyle: {
          height,
          backgroundColor: theme.paper,
          borderColor: theme.ink,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            lazy: !(route === 'favourites' && isFavouritesAhead),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} tone={focused ? 'action' : 'muted'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text variant="tag" tone={focused ? 'action' : 'muted'} maxScale={1.1}>
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
