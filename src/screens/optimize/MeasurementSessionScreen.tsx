import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PageHeading, Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { measurementsOf, pointsToLine } from '../../services/optimize/advice';
import { MAX_ROOMS, roomNameField } from '../../services/optimize/sessions';
import { NameForm } from './NameForm';
import { RoomCard } from './RoomCard';
import { CHART_SCREENFUL, RoomChart } from './RoomChart';
import { useMeasuring } from './useMeasuring';
import { useNameDialog } from './useNameDialog';

export function MeasurementSessionScreen({
  navigation,
  route,
}: ScreenProps<'MeasurementSession'>) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { measurements } = useServices();
  const session = useObserved(measurements.sessions).find(
    ({ id }) => id === sessionId,
  );
  const cards = useFirstScreenful(session?.rooms ?? [], 1);
  const measuring = useMeasuring(sessionId);
  const askName = useNameDialog();
  const confirm = useConfirm();

  const remove = useAction(async (name: string) => {
    const confirmed = await confirm({
      title: t('optimize.sessions.deleteTitle'),
      text: t('optimize.sessions.deleteText', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      await measurements.remove(sessionId);
      navigation.goBack();
      showToast(t('optimize.sessions.deleted'));
    }
  });

  if (!session) {
    return (
      <Screen title={t('optimize.title')}>
        <EmptyState
          icon="delete-outline"
          title={t('optimize.sessions.goneTitle')}
          text={t('optimize.sessions.goneText')}
        />
      </Screen>
    );
  }

  const { name, createdAt, rooms } = session;
  const results = measurementsOf(rooms);
  const rename = () =>
    askName({
      title: t('optimize.sessions.rename'),
      submitLabel: t('common.save'),
      initialName: name,
      save: newName => measurements.rename(sessionId, newName),
    });

  return (
    <Screen
      title={t('optimize.title')}
      action={{
        icon: 'pencil-outline',
        label: t('optimize.sessions.rename'),
        onPress: rename,
      }}
    >
      <PageHeading title={name} line={formatDateTime(createdAt)} />
      {rooms.length > 0 && <RoomChart rooms={rooms} />}
      <BelowFold when={rooms.length > CHART_SCREENFUL}>
        <Column>
          {rooms.length === 0 && (
            <EmptyState
              icon="floor-plan"
              title={t('optimize.rooms.emptyTitle')}
              text={t('optimize.rooms.emptyText')}
            />
          )}
          {cards.map(room => (
            <RoomCard
              key={room.id}
              sessionId={sessionId}
              room={room}
              results={results}
              measuring={measuring}
            />
          ))}
          {pointsToLine(results) && (
            <Notice
              tone="warning"
              title={t('optimize.line.title')}
              text={t('optimize.line.text')}
            >
              <Button
                label={t('optimize.line.check')}
                onPress={() => navigation.navigate('Analysis')}
              />
            </Notice>
          )}
        </Column>
      </BelowFold>
      <BelowFold when={rooms.length > 1}>
        {rooms.length < MAX_ROOMS ? (
          <Card compact>
            <NameForm
              label={t('optimize.rooms.name')}
              placeholder={t('optimize.rooms.example')}
              submitLabel={t('optimize.rooms.add')}
              rule={roomNameField(rooms)}
              onSave={roomName => measurements.addRoom(sessionId, roomName)}
            />
          </Card>
        ) : (
          <Notice text={t('optimize.rooms.full', { max: MAX_ROOMS })} />
        )}
        <Button
          kind="danger"
          label={t('optimize.sessions.delete')}
          onPress={() => remove.mutate(name)}
        />
      </BelowFold>
    </Screen>
  );
}
