import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { PageHeading, Screen } from '../../components/Screen';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { isFlagged, measurementsOf } from '../../services/optimize/advice';
import type { MeasurementSession } from '../../services/optimize/sessions';
import { useNameDialog } from './useNameDialog';

export function OptimizeWifiScreen({
  navigation,
}: ScreenProps<'OptimizeWifi'>) {
  const { t } = useTranslation();
  const { measurements } = useServices();
  const sessions = useFirstScreenful(useObserved(measurements.sessions), 5);
  const askName = useNameDialog();

  const open = (sessionId: string) =>
    navigation.navigate('MeasurementSession', { sessionId });

  async function create() {
    const sessionId = await askName({
      title: t('optimize.sessions.new'),
      submitLabel: t('optimize.sessions.create'),
      initialName: sessions.length ? '' : t('optimize.sessions.defaultName'),
      save: measurements.create,
    });
    if (sessionId) {
      open(sessionId);
    }
  }

  return (
    <Screen title={t('optimize.title')}>
      <PageHeading title={t('optimize.heading')} line={t('optimize.intro')} />
      {sessions.length === 0 && (
        <EmptyState
          icon="home-search-outline"
          title={t('optimize.sessions.emptyTitle')}
          text={t('optimize.sessions.emptyText')}
        />
      )}
      <Button icon="plus" label={t('optimize.sessions.new')} onPress={create} />
      <Column>
        {sessions.map(session => (
          <SessionRow
            key={session.id}
            session={session}
            onPress={() => open(session.id)}
          />
        ))}
      </Column>
    </Screen>
  );
}

function SessionRow(props: { session: MeasurementSession; onPress(): void }) {
  const { t } = useTranslation();
  const { name, createdAt, rooms } = props.session;
  const flagged = measurementsOf(rooms).filter(isFlagged).length;
  const counts = [
    t('optimize.sessions.rooms', { count: rooms.length }),
    ...(flagged ? [t('optimize.sessions.flagged', { count: flagged })] : []),
  ];
  return (
    <MenuRow
      icon={flagged ? 'wifi-alert' : 'wifi'}
      tone={flagged ? 'warning' : 'primary'}
      title={name}
      subtitle={`${formatDateTime(createdAt)}\n${counts.join(', ')}`}
      onPress={props.onPress}
    />
  );
}
