import { useDialog } from '../../components/DialogHost';
import { MenuRow } from '../../components/MenuRow';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useRouterWrite } from '../../hooks/useRouterWrite';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { clearLocalData } from '../../services/clearLocalData';
import { describeError } from '../../services/describeError';
import { isRouterError } from '../../services/router/errors';
import { type ClearChoice, ClearDataQuestion } from './ClearDataQuestion';
import { useFreshScreens } from './useFreshScreens';

export function ClearDataRow() {
  const { t } = useTranslation();
  const services = useServices();
  const showDialog = useDialog();
  const write = useRouterWrite();
  const freshenScreens = useFreshScreens();

  async function switchGuestOff() {
    try {
      await write(client => services.shares.switchOff(client));
      return true;
    } catch (error) {
      if (!isRouterError(error, 'cancelled')) {
        const reason = describeError(error);
        showToast(t('more.clear.notSwitchedOff', { reason }), 'fault');
      }
      return false;
    }
  }

  const clear = useAction(async (choice: ClearChoice) => {
    if (choice === 'clear' || (await switchGuestOff())) {
      await clearLocalData(services).finally(freshenScreens);
      showToast(t('more.clear.done'));
    }
  });

  async function ask() {
    const choice = await showDialog<ClearChoice>(
      t('more.clear.title'),
      close => <ClearDataQuestion onAnswer={close} />,
    );
    if (choice) {
      clear.mutate(choice);
    }
  }

  return (
    <MenuRow
      icon="delete-outline"
      tone="fault"
      title={t('more.clear.label')}
      subtitle={t(clear.isPending ? 'more.clear.busy' : 'more.clear.purpose')}
      onPress={clear.isPending ? undefined : ask}
    />
  );
}
