import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { useTranslation } from '../../i18n/useTranslation';
import type { LineStatus, RouterClient } from '../../services/router/types';

interface Props {
  client: RouterClient;
  line: LineStatus | null;
  reading: boolean;
}

function lineState(line: LineStatus | null) {
  if (line?.link === 'up' && line.session === 'disconnected') {
    return 'noSession';
  }
  if (line?.link === 'up' && line.session === 'connecting') {
    return 'syncing';
  }
  return line?.link ?? 'unreadable';
}

export const RouterCard = memo(({ client, line, reading }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { model, firmware, host } = client.identity;
  const restart = () =>
    client.configurable
      ? navigation.navigate('Fix', { fixId: 'restart_router' })
      : navigation.navigate('Instruction', {
          instructionId: 'power_plug_restart',
        });
  return (
    <Card title={model}>
      <FactRow label={t('router.firmware')} value={firmware || '–'} />
      <FactRow label={t('router.address')} value={host} />
      <FactRow
        label={t('router.line')}
        value={t(`router.link.${reading ? 'reading' : lineState(line)}`)}
      />
      <Button
        kind="outlined"
        icon="restart"
        label={t('router.restart')}
        onPress={restart}
      />
    </Card>
  );
});
