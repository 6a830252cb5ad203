import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { DialogHost } from '../components/DialogHost';
import { Toasts } from '../components/Toasts';
import { usePalette } from '../theme';
import { RootNavigator } from './RootNavigator';

export function Navigation() {
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: {
        primary: palette.primary.fill,
        background: palette.page,
        card: palette.bar,
        text: palette.text,
        border: palette.border,
        notification: palette.fault.fill,
      },
    }),
    [palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
      <DialogHost>
        <RootNavigator />
      </DialogHost>
      <Toasts />
    </NavigationContainer>
  );
}
