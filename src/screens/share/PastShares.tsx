import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogHost';
import { Column, Fill, Row } from '../../components/Layout';
import { RoundButton } from '../../components/RoundButton';
import { StatusPill } from '../../components/StatusPill';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useNow } from '../../hooks/useNow';
import { useObserved } from '../../hooks/useObserved';
import { useRouterWrite } from '../../hooks/useRouterWrite';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { type GuestShare, msLeft } from '../../services/share/guestShare';

const TONES = {
  on: 'good',
  unconfirmed: 'warning',
  overdue: 'warning',
  ended: 'neutral',
} as const;

function stateOf(share: GuestShare, now: number): keyof typeof TONES {
  if (!share.enabled) {
    return 'ended';
  }
  if (!share.confirmed) {
    return 'unconfirmed';
  }
  return msLeft(share, now) > 0 ? 'on' : 'overdue';
}

export function PastShares() {
  const { t } = useTranslation();
  const all = useObserved(useServices().shares.all);
  const now = useNow(30_000);
  return (
    <Column>
      <AppText size="title">{t('share.past.title')}</AppText>
      {all.length === 0 && (
        <AppText size="small" tone="secondary">
          {t('share.past.empty')}
        </AppText>
      )}
      {all.map(share => (
        <ShareRow key={share.id} share={share} now={now} />
      ))}
    </Column>
  );
}

function ShareRow({ share, now }: { share: GuestShare; now: number }) {
  const { t } = useTranslation();
  const remove = useRemoval(share);
  const state = stateOf(share, now);
  return (
    <Card compact>
      <Row>
        <Fill gap={4}>
          <AppText strong>{share.ssid}</AppText>
          <AppText size="small" tone="secondary">
            {formatDateTime(share.createdAt)}
          </AppText>
          <StatusPill tone={TONES[state]} label={t(`share.past.${state}`)} />
        </Fill>
        <RoundButton
          icon="delete-outline"
          tone="fault"
          label={t('share.past.delete', { ssid: share.ssid })}
          disabled={remove.isPending}
          onPress={remove.mutate}
        />
      </Row>
    </Card>
  );
}

function useRemoval(share: GuestShare) {
  const { t } = useTranslation();
  const { shares } = useServices();
  const confirm = useConfirm();
  const showDialog = useDialog();
  const write = useRouterWrite();
  const { ssid } = share;
  const title = t('share.past.deleteTitle');

  const askAboutEnded = () =>
    confirm({
      title,
      text: t('share.past.deleteText', { ssid }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });

  const askAboutActive = () =>
    showDialog<'switch_off' | 'leave_on'>(title, close => (
      <>
        <AppText>{t('share.past.staysOn', { ssid })}</AppText>
        <Button
          label={t('share.past.switchOffAndDelete')}
          onPress={() => close('switch_off')}
        />
        <Button
          kind="danger"
          label={t('share.past.deleteOnly')}
          onPress={() => close('leave_on')}
        />
        <Button kind="plain" label={t('common.cancel')} onPress={close} />
      </>
    ));

  return useAction(async () => {
    const answer = await (share.enabled ? askAboutActive() : askAboutEnded());
    if (answer === 'switch_off') {
      await write(client => shares.switchOff(client, share));
    }
    if (answer) {
      await shares.remove(share);
    }
  });
}
