import { useCallback } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { pageStyle } from '../../components/Screen';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { useLargeText } from '../../theme';
import { SignInSteps } from './SignInSteps';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { account, provider } = useServices();
  const isGuest = useObserved(account.current) === null;
  const enter = useCallback(() => {
    // Full storage must not lock anyone out; Welcome then merely shows again.
    account.welcomeSeen.set(true).catch(() => undefined);
    navigation.replace('Tabs');
  }, [account, navigation]);
  const largeText = useLargeText();
  const guestWay = (
    <Column gap={8}>
      <Button
        kind="outlined"
        label={t('account.welcome.guest')}
        onPress={enter}
      />
      <AppText size="caption" tone="secondary" centered>
        {t('account.welcome.guestLine')}
      </AppText>
    </Column>
  );

  return (
    <SafeAreaView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          contentContainerStyle={[pageStyle, styles.page]}
          keyboardShouldPersistTaps="handled"
        >
          <Column style={styles.brand}>
            <Logo size={64} />
            <Column gap={4}>
              <AppText size="heading" centered>
                {t('account.welcome.title', { name: provider.name })}
              </AppText>
              <AppText tone="secondary" centered>
                {t('account.welcome.line')}
              </AppText>
            </Column>
          </Column>
          {isGuest && largeText && guestWay}
          <SignInSteps onDone={enter} />
        </ScrollView>
      </KeyboardAvoidingView>
      {isGuest && !largeText && (
        <Column style={[pageStyle, styles.guest]}>{guestWay}</Column>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center' },
  guest: { paddingTop: 8, paddingBottom: 12 },
});
