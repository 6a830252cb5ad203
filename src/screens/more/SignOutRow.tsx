import { MenuRow } from '../../components/MenuRow';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { signOut } from '../../services/clearLocalData';
import { useFreshScreens } from './useFreshScreens';

export function SignOutRow() {
  const { t } = useTranslation();
  const services = useServices();
  const { account, support } = services;
  const confirm = useConfirm();
  const freshenScreens = useFreshScreens();
  const current = useObserved(account.current);
  const leave = useAction(async () => {
    const count = support.outbox
      .get()
      .filter(({ accountId }) => accountId === current?.id).length;
    const confirmed = await confirm({
      title: t('account.signOut.title'),
      text:
        count > 0
          ? t('account.signOut.unsent', { count })
          : t('account.signOut.text'),
      confirmLabel: t('account.signOut.confirm'),
      destructive: true,
    });
    if (confirmed) {
      await signOut(services).finally(freshenScreens);
    }
  });
  return (
    current && (
      <MenuRow
        icon="logout"
        tone="fault"
        title={t('account.signOut.label')}
        onPress={leave.mutate}
      />
    )
  );
}
