import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTranslation } from '../i18n/useTranslation';
import { usePalette } from '../theme';
import { SHARED_SCREENS, TABS } from './screens';
import { stackLayout } from './stackLayout';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const tabs = TABS.map(tab => ({
  ...tab,
  TabIcon: ({ color }: { color: string }) => (
    <Icon name={tab.icon} color={color} />
  ),
  TabStack: () => (
    <Stack.Navigator
      layout={stackLayout}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries({ [tab.name]: tab.screen, ...SHARED_SCREENS }).map(
        ([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
          />
        ),
      )}
    </Stack.Navigator>
  ),
}));

/** The bar is the same for all screens of a tab, so opening one skips it. */
const TabBar = memo(
  (props: BottomTabBarProps & { look: object }) => <BottomTabBar {...props} />,
  (before, now) =>
    before.look === now.look && before.state.index === now.state.index,
);

const barWith = (look: object) => (props: BottomTabBarProps) => (
  <TabBar {...props} look={look} />
);

export function TabNavigator() {
  const { t } = useTranslation();
  const { primary, secondaryText } = usePalette();
  const height = 56 + useSafeAreaInsets().bottom;
  // Home is drawn first. The other tabs follow in the background, ready for a tap.
  const lazy = useDeferredValue(false, true);
  const options = {
    lazy,
    headerShown: false,
    tabBarActiveTintColor: primary.text,
    tabBarInactiveTintColor: secondaryText,
    tabBarLabelStyle: styles.label,
    // Five labels share the width. On iOS a long press enlarges one.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height },
  };
  return (
    <Tabs.Navigator screenOptions={options} tabBar={barWith(options)}>
      {tabs.map(({ name, label, TabIcon, TabStack }) => (
        <Tabs.Screen
          key={name}
          name={`${name}Tab`}
          component={TabStack}
          options={{ title: t(`common.tabs.${label}`), tabBarIcon: TabIcon }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16 },
});
