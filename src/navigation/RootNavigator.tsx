import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { showToast } from '../components/Toasts';
import { useObserved } from '../hooks/useObserved';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../i18n/useTranslation';
import { SignInScreen } from '../screens/account/SignInScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import type { Routes } from './routes';
import { stackLayout } from './stackLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator() {
  const { t } = useTranslation();
  const { account } = useServices();
  const sessionEnded = useObserved(account.sessionEnded);
  useEffect(() => {
    if (sessionEnded) {
      showToast(t('account.sessionEnded'), 'fault');
    }
  }, [sessionEnded, t]);

  return (
    <Stack.Navigator
      initialRouteName={account.welcomeSeen.get() ? 'Tabs' : 'Welcome'}
      layout={stackLayout}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
