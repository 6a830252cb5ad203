import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { usePalette } from '../theme';
import { SHARED_SCREENS, TABS } from './screens';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const tabs = TABS.map(tab => ({
  ...tab,
  TabIcon: ({ color }: { color: string }) => (
    <Icon name={tab.icon} color={color} />
  ),
  TabStack: () => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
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

export function TabNavigator() {
  const { t } = useTranslation();
  const { primary, secondaryText } = usePalette();
  const height = 56 + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: primary.text,
        tabBarInactiveTintColor: secondaryText,
        tabBarLabelStyle: styles.label,
        // Five labels share the width. On iOS a long press enlarges one.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height },
      }}
    >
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
