import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { FactRow } from '../../components/FactRow';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { SavedRouter } from '../../services/router/access';
import { useFreshScreens } from './useFreshScreens';

export function SavedRouterRow() {
  const { t } = useTranslation();
  const { router } = useServices();
  const showDialog = useDialog();
  const freshenScreens = useFreshScreens();
  const saved = useObserved(router.saved);
  const open = useAction(async (shown: SavedRouter) => {
    const forget = await showDialog<true>(t('more.router.title'), close => (
      <>
        <RouterFacts router={shown} />
        <Button
          kind="danger"
          label={t('more.router.forget')}
          onPress={() => close(true)}
        />
        <Button kind="plain" label={t('common.cancel')} onPress={close} />
      </>
    ));
    if (forget) {
      await router.forget();
      freshenScreens();
      showToast(t('more.router.forgotten'));
    }
  });
  return (
    <MenuRow
      icon="router-wireless"
      title={t('more.router.title')}
      subtitle={saved ? saved.model || saved.host : t('more.router.none')}
      onPress={saved ? () => open.mutate(saved) : undefined}
    />
  );
}

function RouterFacts({ router }: { router: SavedRouter }) {
  const { t } = useTranslation();
  const share = useObserved(useServices().shares.active);
  return (
    <>
      <Column gap={8}>
        <FactRow label={t('more.router.model')} value={router.model || '–'} />
        <FactRow label={t('more.router.serial')} value={router.serial || '–'} />
        <FactRow
          label={t('more.router.lastSeen')}
          value={formatDateTime(router.lastSeenAt)}
        />
        <FactRow
          label={t('more.router.password')}
          value={t(
            router.adminPasswordRef
              ? 'more.router.passwordSaved'
              : 'more.router.passwordNotSaved',
          )}
        />
      </Column>
      <AppText size="small">{t('more.router.forgetText')}</AppText>
      {share?.expiresAt ? (
        <Notice
          tone="warning"
          text={t('more.router.timerNeedsPassword', { ssid: share.ssid })}
        />
      ) : null}
    </>
  );
}
