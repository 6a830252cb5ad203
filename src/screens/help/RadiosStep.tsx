import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { useRouterWrite } from '../../hooks/useRouterWrite';
import { useTranslation } from '../../i18n/useTranslation';
import { describeError } from '../../services/describeError';
import { readRadios, switchRadioOn } from '../../services/help/radios';
import { isRouterError } from '../../services/router/errors';
import type { RouterClient, WifiNetwork } from '../../services/router/types';
import { type ActionStepProps, DidItWork, SkipAction } from './DidItWork';

export function RadiosStep(onward: ActionStepProps) {
  const { t } = useTranslation();
  const withRouter = useRouterWrite();
  const [radios, setRadios] = useState<WifiNetwork[]>([]);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: (client: RouterClient) => Promise<WifiNetwork[]>) =>
      withRouter(action),
    onSuccess: setRadios,
    // After a failed write, what was read before may no longer be true.
    onError: () => setRadios([]),
  });
  const nameOf = ({ band, ssid }: WifiNetwork) =>
    band
      ? t('help.radios.band', { band })
      : t('help.radios.unknownBand', { ssid });
  const switchedOff = radios.filter(radio => !radio.enabled);
  const allOn = radios.length > 0 && switchedOff.length === 0;

  return (
    <Column>
      {error && !isRouterError(error, 'cancelled') && (
        <Notice
          tone="warning"
          text={
            isRouterError(error, 'unsupported')
              ? t('help.radios.cannot')
              : describeError(error)
          }
        />
      )}
      {radios.length === 0 ? (
        <Button
          icon="wifi"
          label={t('help.radios.read')}
          busy={isPending}
          onPress={() => mutate(readRadios)}
        />
      ) : (
        <Card>
          {radios.map(radio => (
            <ProgressRow
              key={radio.instance}
              state={radio.enabled ? 'passed' : 'failed'}
              title={nameOf(radio)}
              detail={
                radio.enabled
                  ? t('help.radios.on', { ssid: radio.ssid })
                  : t('help.radios.off')
              }
            />
          ))}
          {switchedOff.map(radio => (
            <Button
              key={radio.instance}
              label={t('help.radios.switchOn', { name: nameOf(radio) })}
              busy={isPending}
              onPress={() =>
                mutate(client => switchRadioOn(client, radio.instance))
              }
            />
          ))}
          {allOn && <Notice tone="good" text={t('help.radios.allOn')} />}
        </Card>
      )}
      {allOn ? (
        <DidItWork {...onward} />
      ) : (
        <SkipAction {...onward} label={t('help.radios.byHand')} />
      )}
    </Column>
  );
}
