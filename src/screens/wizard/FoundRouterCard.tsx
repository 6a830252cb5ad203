import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { RouterLoginForm } from '../../components/RouterLoginForm';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouterClient } from '../../services/router/types';
import type { FoundRouter } from '../../services/wizard/progress';

interface Props {
  client: RouterClient;
  access: FoundRouter['access'];
  replaces: boolean;
  onDone(router: FoundRouter): void;
}

export function FoundRouterCard({ client, access, replaces, onDone }: Props) {
  const { t } = useTranslation();
  const { router } = useServices();
  const { model, host } = client.identity;
  const adopt = useAction(async () => {
    await router.adopt(client);
    onDone({ model, access });
  });
  const locked = access === 'no_password';
  return (
    <Card>
      <ProgressRow
        state="passed"
        title={model}
        detail={t('wizard.router.found', { host })}
      />
      {replaces && <Notice tone="warning" text={t('wizard.router.replaces')} />}
      {locked ? (
        <RouterLoginForm
          client={client}
          onLoggedIn={() => onDone({ model, access: 'full' })}
        />
      ) : (
        <AppText>{t(`wizard.router.${access}`)}</AppText>
      )}
      <Button
        kind={locked ? 'outlined' : 'filled'}
        label={t(locked ? 'router.login.unknown' : 'common.continue')}
        busy={adopt.isPending}
        onPress={adopt.mutate}
      />
    </Card>
  );
}
