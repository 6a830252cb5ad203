import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { PasskeyList } from './PasskeyList';

export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { account } = useServices();
  const current = useObserved(account.current);
  const sessionEnded = useObserved(account.sessionEnded);
  const openSignIn = () => navigation.navigate('SignIn');
  const openPasskeys = () =>
    showDialog(t('account.passkeys.title'), close => (
      <>
        <PasskeyList />
        <Button kind="plain" label={t('common.done')} onPress={close} />
      </>
    ));

  if (!current) {
    return (
      <Column>
        {sessionEnded && (
          <Notice tone="warning" text={t('account.sessionEnded')} />
        )}
        <MenuRow
          icon="login"
          title={t('account.signIn')}
          subtitle={t('account.rows.purpose')}
          onPress={openSignIn}
        />
      </Column>
    );
  }
  return (
    <Column>
      <MenuRow
        icon="account-outline"
        title={t('account.rows.email')}
        subtitle={current.email}
      />
      {current.customerNumber ? (
        <MenuRow
          icon="card-account-details-outline"
          title={t('account.link.label')}
          subtitle={current.customerNumber}
        />
      ) : (
        <MenuRow
          icon="link-variant"
          title={t('account.link.title')}
          subtitle={t('account.rows.purpose')}
          onPress={openSignIn}
        />
      )}
      <MenuRow
        icon="fingerprint"
        title={t('account.passkeys.title')}
        subtitle={t('account.passkeys.purpose')}
        onPress={openPasskeys}
      />
    </Column>
  );
}
